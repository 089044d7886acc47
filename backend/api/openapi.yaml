openapi: 3.0.3
info:
  title: Coachline API
  version: 0.1.0
  description: |
    A single resource is returned bare. A list is `{items, nextCursor}` with keyset
    pagination. Errors are RFC 9457 problem details with a stable `code`. A record that
    the caller may not read is 404. Optional response fields are omitted when unset.
security:
  - bearerAuth: []
paths:
  /healthz:
    get:
      operationId: getHealth
      tags: [operations]
      summary: Reports that the process accepts requests.
      security: []
      responses:
        "204":
          description: The process is running.
        default:
          $ref: "#/components/responses/Error"
  /readyz:
    get:
      operationId: getReadiness
      tags: [operations]
      summary: Reports that PostgreSQL is reachable.
      security: []
      responses:
        "204":
          description: PostgreSQL answered.
        default:
          $ref: "#/components/responses/Error"
  /auth/email/request:
    post:
      operationId: requestSignInCode
      tags: [auth]
      summary: Mails a 6-digit code that is valid for 10 minutes.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignInCodeRequest"
      responses:
        "204":
          description: The code was sent.
        default:
          $ref: "#/components/responses/Error"
  /auth/email/verify:
    post:
      operationId: verifySignInCode
      tags: [auth]
      summary: Exchanges a code for a session, and creates the user on first sign-in.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SignInCodeVerification"
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /auth/google:
    post:
      operationId: signInWithGoogle
      tags: [auth]
      summary: Exchanges a Google ID token for a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/GoogleSignIn"
      responses:
        "200":
          description: The new session.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Session"
        default:
          $ref: "#/components/responses/Error"
  /auth/signout:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revokes the caller's session.
      responses:
        "204":
          description: The session is revoked.
        default:
          $ref: "#/components/responses/Error"
  /me:
    get:
      operationId: getCurrentUser
      tags: [account]
      responses:
        "200":
          description: The caller.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateCurrentUser
      tags: [account]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/UserPatch"
      responses:
        "200":
          description: The updated caller.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: requestAccountDeletion
      tags: [account]
      summary: Hides the caller's content and ends their sessions at once. The purge follows after 7 days.
      responses:
        "204":
          description: The request is recorded.
        default:
          $ref: "#/components/responses/Error"
  /media:
    post:
      operationId: uploadMedia
      tags: [media, streaming]
      summary: Stores a file. The type is detected from its content.
      description: |
        JPEG and PNG are oriented, bounded to 2048 px and stripped of metadata. PDF and
        HEIC are stored unchanged. A file above its limit is 413; another type is 415.
      requestBody:
        $ref: '#/components/requestBodies/FileUpload'
      responses:
        "201":
          description: The file is complete on disk.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Media"
        default:
          $ref: "#/components/responses/Error"
  /media/{key}:
    get:
      operationId: getMedia
      tags: [media, streaming]
      summary: Serves a file to callers who may read a record that references it.
      security: [{}, {bearerAuth: []}]
      parameters:
        - name: key
          in: path
          required: true
          schema: {$ref: "#/components/schemas/MediaKey"}
        - name: width
          in: query
          description: Selects a smaller variant of a JPEG or PNG.
          schema: {type: integer, enum: [320, 1080]}
      responses:
        "200":
          description: The file.
          content:
            "*/*": {}
        "206":
          description: The requested byte range.
          content:
            "*/*": {}
        "304":
          description: The cached copy is current.
        default:
          $ref: "#/components/responses/Error"
  /vehicles:
    get:
      operationId: listVehicles
      tags: [garage]
      summary: Lists the caller's vehicles, newest first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/VehiclePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createVehicle
      tags: [garage]
      summary: Creates the vehicle. A replayed `id` returns it, or 410 once it is deleted.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VehicleCreate"
      responses:
        "201":
          description: The vehicle.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Vehicle"
        default:
          $ref: "#/components/responses/Error"
  /vehicles/{vehicleId}:
    parameters:
      - $ref: "#/components/parameters/VehicleId"
    get:
      operationId: getVehicle
      tags: [garage]
      responses:
        "200":
          description: The vehicle.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Vehicle"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateVehicle
      tags: [garage]
      summary: Changes the given fields. Per field, the later edit wins.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VehiclePatch"
      responses:
        "200":
          description: The updated vehicle.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Vehicle"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteVehicle
      tags: [garage]
      summary: Deletes the vehicle and its records. 409 `vehicle_listed` while it is for sale.
      responses:
        "204":
          description: The vehicle is deleted.
        default:
          $ref: "#/components/responses/Error"
  /vehicles/{vehicleId}/entries:
    parameters:
      - $ref: "#/components/parameters/VehicleId"
    get:
      operationId: listServiceEntries
      tags: [garage]
      summary: Lists service entries, newest first. `q` searches title and description.
      parameters:
        - $ref: "#/components/parameters/SearchText"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ServiceEntryPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createServiceEntry
      tags: [garage]
      summary: Creates the entry. A replayed `id` returns it, or 410 once it is deleted.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ServiceEntryCreate"
      responses:
        "201":
          description: The entry.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ServiceEntry"
        default:
          $ref: "#/components/responses/Error"
  /vehicles/{vehicleId}/entries/{entryId}:
    parameters:
      - $ref: "#/components/parameters/VehicleId"
      - $ref: "#/components/parameters/EntryId"
    get:
      operationId: getServiceEntry
      tags: [garage]
      responses:
        "200":
          description: The entry.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ServiceEntry"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateServiceEntry
      tags: [garage]
      summary: Changes the given fields. Per field, the later edit wins.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ServiceEntryPatch"
      responses:
        "200":
          description: The updated entry.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ServiceEntry"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteServiceEntry
      tags: [garage]
      summary: Deletes the entry. Its attachments remain documents of the vehicle.
      responses:
        "204":
          description: The entry is deleted.
        default:
          $ref: "#/components/responses/Error"
  /vehicles/{vehicleId}/documents:
    parameters:
      - $ref: "#/components/parameters/VehicleId"
    get:
      operationId: listDocuments
      tags: [garage]
      summary: Lists documents, newest first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/DocumentPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createDocument
      tags: [garage]
      summary: Creates the document. A replayed `id` returns it, or 410 once it is deleted.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DocumentCreate"
      responses:
        "201":
          description: The document.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
        default:
          $ref: "#/components/responses/Error"
  /vehicles/{vehicleId}/documents/{documentId}:
    parameters:
      - $ref: "#/components/parameters/VehicleId"
      - $ref: "#/components/parameters/DocumentId"
    get:
      operationId: getDocument
      tags: [garage]
      responses:
        "200":
          description: The document.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateDocument
      tags: [garage]
      summary: Changes the given fields. Per field, the later edit wins.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/DocumentPatch"
      responses:
        "200":
          description: The updated document.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Document"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteDocument
      tags: [garage]
      summary: Deletes the document and detaches it from entries, which lose their verified flag.
      responses:
        "204":
          description: The document is deleted.
        default:
          $ref: "#/components/responses/Error"
  /me/valuations:
    get:
      operationId: listOwnValuations
      tags: [garage]
      summary: Lists the valuations of all the caller's vehicles.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ValuationPage"
        default:
          $ref: "#/components/responses/Error"
  /vehicles/{vehicleId}/valuations:
    parameters:
      - $ref: "#/components/parameters/VehicleId"
    get:
      operationId: listValuations
      tags: [garage]
      summary: Lists valuations, newest first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ValuationPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createValuation
      tags: [garage]
      summary: Creates the valuation. A replayed `id` returns it, or 410 once it is deleted.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ValuationCreate"
      responses:
        "201":
          description: The valuation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Valuation"
        default:
          $ref: "#/components/responses/Error"
  /vehicles/{vehicleId}/valuations/{valuationId}:
    parameters:
      - $ref: "#/components/parameters/VehicleId"
      - $ref: "#/components/parameters/ValuationId"
    get:
      operationId: getValuation
      tags: [garage]
      responses:
        "200":
          description: The valuation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Valuation"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateValuation
      tags: [garage]
      summary: Changes the given fields. Per field, the later edit wins.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ValuationPatch"
      responses:
        "200":
          description: The valuation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Valuation"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteValuation
      tags: [garage]
      responses:
        "204":
          description: The valuation is deleted.
        default:
          $ref: "#/components/responses/Error"
  /me/reminders:
    get:
      operationId: listOwnReminders
      tags: [garage]
      summary: Lists the reminders of all the caller's vehicles.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReminderPage"
        default:
          $ref: "#/components/responses/Error"
  /vehicles/{vehicleId}/reminders:
    parameters:
      - $ref: "#/components/parameters/VehicleId"
    get:
      operationId: listReminders
      tags: [garage]
      summary: Lists reminders, newest first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReminderPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createReminder
      tags: [garage]
      summary: Creates the reminder. A replayed `id` returns it, or 410 once it is deleted.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReminderCreate"
      responses:
        "201":
          description: The reminder.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Reminder"
        default:
          $ref: "#/components/responses/Error"
  /vehicles/{vehicleId}/reminders/{reminderId}:
    parameters:
      - $ref: "#/components/parameters/VehicleId"
      - $ref: "#/components/parameters/ReminderId"
    get:
      operationId: getReminder
      tags: [garage]
      responses:
        "200":
          description: The reminder.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Reminder"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateReminder
      tags: [garage]
      summary: Changes the given fields. Per field, the later edit wins.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReminderPatch"
      responses:
        "200":
          description: The reminder.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Reminder"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteReminder
      tags: [garage]
      responses:
        "204":
          description: The reminder is deleted.
        default:
          $ref: "#/components/responses/Error"
  /vehicles/{vehicleId}/reminders/{reminderId}/complete:
    parameters:
      - $ref: "#/components/parameters/VehicleId"
      - $ref: "#/components/parameters/ReminderId"
    post:
      operationId: completeReminder
      tags: [garage]
      summary: Marks the reminder done. A repeating reminder gets exactly one successor.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReminderCompletion"
      responses:
        "200":
          description: The completed reminder, then its successor if it has one.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReminderList"
        default:
          $ref: "#/components/responses/Error"
  /vehicles/{vehicleId}/recalls:
    parameters:
      - $ref: "#/components/parameters/VehicleId"
    get:
      operationId: getRecalls
      tags: [garage]
      summary: Matches the vehicle against the imported NHTSA data.
      responses:
        "200":
          description: The recall result.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/RecallResult"
        default:
          $ref: "#/components/responses/Error"
  /vehicles/{vehicleId}/grants:
    parameters:
      - $ref: "#/components/parameters/VehicleId"
    get:
      operationId: listGrants
      tags: [grants]
      summary: Lists grants in every state, newest first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AccessGrantPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createGrant
      tags: [grants]
      summary: Grants a verified PRO access. A replayed `id` returns the existing record.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AccessGrantCreate"
      responses:
        "201":
          description: The access grant.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AccessGrant"
        default:
          $ref: "#/components/responses/Error"
  /vehicles/{vehicleId}/grants/{grantId}:
    parameters:
      - $ref: "#/components/parameters/VehicleId"
      - $ref: "#/components/parameters/GrantId"
    delete:
      operationId: revokeGrant
      tags: [grants]
      responses:
        "204":
          description: The grant gives no access.
        default:
          $ref: "#/components/responses/Error"
  /me/pro/vehicles:
    get:
      operationId: listClientVehicles
      tags: [grants]
      summary: Lists the vehicles that the caller may open through a grant.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/VehiclePage"
        default:
          $ref: "#/components/responses/Error"
  /vehicles/{vehicleId}/entry-imports:
    parameters:
      - $ref: "#/components/parameters/VehicleId"
    post:
      operationId: importServiceEntries
      tags: [history, streaming]
      summary: Imports a CSV or .xlsx file, all rows or none. Open questions or row errors are 422 unless `dryRun` is set.
      parameters:
        - name: dryRun
          in: query
          schema: {type: boolean}
        - name: sheet
          in: query
          description: The name of the workbook sheet to read. The default is the active sheet.
          schema: {type: string, maxLength: 120}
        - name: columns
          in: query
          description: The field of each column. Detected from the header when omitted.
          schema: {type: array, maxItems: 200, items: {$ref: "#/components/schemas/ImportField"}}
        - name: currency
          in: query
          description: Applies to costs that name no currency.
          schema: {$ref: "#/components/schemas/CurrencyCode"}
        - name: unit
          in: query
          description: Applies to distances that name no unit.
          schema: {$ref: "#/components/schemas/MileageUnit"}
        - name: dateOrder
          in: query
          schema: {$ref: "#/components/schemas/DateOrder"}
        - name: decimalMark
          in: query
          schema: {$ref: "#/components/schemas/DecimalMark"}
      requestBody:
        $ref: "#/components/requestBodies/FileUpload"
      responses:
        "200":
          description: The entry import.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/EntryImport"
        default:
          $ref: "#/components/responses/Error"
  /vehicles/{vehicleId}/transfers:
    parameters:
      - $ref: "#/components/parameters/VehicleId"
    post:
      operationId: createTransfer
      tags: [history]
      summary: Offers the vehicle and its history to an email address for 14 days.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/TransferCreate"
      responses:
        "201":
          description: The transfer.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Transfer"
        default:
          $ref: "#/components/responses/Error"
  /transfers:
    get:
      operationId: listTransfers
      tags: [history]
      summary: Lists pending transfers from and to the caller.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TransferPage"
        default:
          $ref: "#/components/responses/Error"
  /transfers/{transferId}:
    parameters:
      - $ref: "#/components/parameters/TransferId"
    delete:
      operationId: cancelTransfer
      tags: [history]
      responses:
        "204":
          description: The seller withdrew the offer.
        default:
          $ref: "#/components/responses/Error"
  /transfers/{transferId}/accept:
    parameters:
      - $ref: "#/components/parameters/TransferId"
    post:
      operationId: acceptTransfer
      tags: [history]
      summary: Copies the vehicle to the caller and archives the original.
      responses:
        "200":
          description: The caller's copy.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Vehicle"
        default:
          $ref: "#/components/responses/Error"
  /transfers/{transferId}/decline:
    parameters:
      - $ref: "#/components/parameters/TransferId"
    post:
      operationId: declineTransfer
      tags: [history]
      responses:
        "204":
          description: The recipient declined the offer.
        default:
          $ref: "#/components/responses/Error"
  /specializations:
    get:
      operationId: listSpecializations
      tags: [catalog]
      security: [{}, {bearerAuth: []}]
      responses:
        "200":
          description: All items.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CatalogItemList"
        default:
          $ref: "#/components/responses/Error"
  /services:
    get:
      operationId: listServices
      tags: [catalog]
      security: [{}, {bearerAuth: []}]
      responses:
        "200":
          description: All items.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CatalogItemList"
        default:
          $ref: "#/components/responses/Error"
  /brands:
    get:
      operationId: listBrands
      tags: [catalog]
      security: [{}, {bearerAuth: []}]
      responses:
        "200":
          description: All items.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BrandList"
        default:
          $ref: "#/components/responses/Error"
  /geo:
    get:
      operationId: searchCities
      tags: [catalog]
      summary: Geocodes a city name against bundled GeoNames data, best match first.
      security: [{}, {bearerAuth: []}]
      parameters:
        - name: city
          in: query
          required: true
          description: A postal code is ignored. A country or region after a comma ranks its cities first.
          schema: {$ref: "#/components/schemas/Name"}
        - name: country
          in: query
          description: Ranks cities of this country higher.
          schema: {$ref: "#/components/schemas/CountryCode"}
      responses:
        "200":
          description: All items.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/CityList"
        default:
          $ref: "#/components/responses/Error"
  /pros:
    get:
      operationId: searchPros
      tags: [discover]
      summary: Lists verified PROs, nearest first, or best rated first without an origin.
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: "#/components/parameters/SearchText"
        - $ref: "#/components/parameters/SpecializationFilter"
        - $ref: "#/components/parameters/BrandFilter"
        - $ref: "#/components/parameters/ServiceFilter"
        - $ref: "#/components/parameters/OriginLatitude"
        - $ref: "#/components/parameters/OriginLongitude"
        - $ref: "#/components/parameters/RadiusKm"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProPage"
        default:
          $ref: "#/components/responses/Error"
  /pros/map:
    get:
      operationId: listMapClusters
      tags: [discover]
      summary: Groups the matching PROs inside `bbox` into grid cells.
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: "#/components/parameters/SearchText"
        - $ref: "#/components/parameters/SpecializationFilter"
        - $ref: "#/components/parameters/BrandFilter"
        - $ref: "#/components/parameters/ServiceFilter"
        - $ref: "#/components/parameters/OriginLatitude"
        - $ref: "#/components/parameters/OriginLongitude"
        - $ref: "#/components/parameters/RadiusKm"
        - name: bbox
          in: query
          required: true
          description: "West, south, east and north in degrees, comma-separated."
          schema: {type: string, maxLength: 120}
      responses:
        "200":
          description: All items.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MapClusterList"
        default:
          $ref: "#/components/responses/Error"
  /pros/{proId}:
    parameters:
      - $ref: "#/components/parameters/ProId"
    get:
      operationId: getPro
      tags: [discover]
      security: [{}, {bearerAuth: []}]
      responses:
        "200":
          description: The PRO profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ProProfile"
        default:
          $ref: "#/components/responses/Error"
  /pros/{proId}/portfolio:
    parameters:
      - $ref: "#/components/parameters/ProId"
    get:
      operationId: listPortfolio
      tags: [discover]
      security: [{}, {bearerAuth: []}]
      responses:
        "200":
          description: All items.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PortfolioItemList"
        default:
          $ref: "#/components/responses/Error"
  /pros/{proId}/reviews:
    parameters:
      - $ref: "#/components/parameters/ProId"
    get:
      operationId: listReviews
      tags: [discover]
      summary: Lists reviews, newest first.
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReviewPage"
        default:
          $ref: "#/components/responses/Error"
  /pros/{proId}/review:
    parameters:
      - $ref: "#/components/parameters/ProId"
    put:
      operationId: putReview
      tags: [discover]
      summary: Creates or replaces the caller's review.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReviewInput"
      responses:
        "200":
          description: The review.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Review"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteReview
      tags: [discover]
      responses:
        "204":
          description: The caller's review is deleted.
        default:
          $ref: "#/components/responses/Error"
  /me/favorites:
    get:
      operationId: listFavorites
      tags: [discover]
      summary: Lists saved PROs and listings, newest first.
      parameters:
        - name: targetType
          in: query
          schema: {$ref: "#/components/schemas/FavoriteType"}
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/FavoritePage"
        default:
          $ref: "#/components/responses/Error"
  /me/favorites/{targetType}/{targetId}:
    parameters:
      - name: targetType
        in: path
        required: true
        schema: {$ref: "#/components/schemas/FavoriteType"}
      - $ref: "#/components/parameters/TargetId"
    put:
      operationId: addFavorite
      tags: [discover]
      responses:
        "204":
          description: The target is saved.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: removeFavorite
      tags: [discover]
      responses:
        "204":
          description: The target is not saved.
        default:
          $ref: "#/components/responses/Error"
  /me/pro:
    get:
      operationId: getBusinessProfile
      tags: [pro]
      summary: 404 until the caller has applied.
      responses:
        "200":
          description: The business profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BusinessProfile"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: submitProApplication
      tags: [pro]
      summary: Requests verification, or requests it again while pending or after a rejection.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ProApplication"
      responses:
        "201":
          description: The business profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BusinessProfile"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateBusinessProfile
      tags: [pro]
      summary: Edits a verified profile. A new `businessName` waits for a moderator.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/BusinessProfilePatch"
      responses:
        "200":
          description: The business profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BusinessProfile"
        default:
          $ref: "#/components/responses/Error"
  /me/pro/portfolio:
    get:
      operationId: listOwnPortfolio
      tags: [pro]
      responses:
        "200":
          description: All items.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PortfolioItemList"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createPortfolioItem
      tags: [pro]
      summary: Appends a photo or video. A replayed `id` returns the existing record.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PortfolioItemCreate"
      responses:
        "201":
          description: The portfolio item.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PortfolioItem"
        default:
          $ref: "#/components/responses/Error"
  /me/pro/portfolio/{portfolioItemId}:
    parameters:
      - $ref: "#/components/parameters/PortfolioItemId"
    patch:
      operationId: updatePortfolioItem
      tags: [pro]
      summary: Changes the caption, or moves the item to index `order`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PortfolioItemPatch"
      responses:
        "200":
          description: The portfolio item.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PortfolioItem"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deletePortfolioItem
      tags: [pro]
      responses:
        "204":
          description: The item is deleted.
        default:
          $ref: "#/components/responses/Error"
  /me/pro/analytics:
    get:
      operationId: getAnalytics
      tags: [pro]
      summary: Counts events per calendar day in the caller's time zone, ending today.
      parameters:
        - name: days
          in: query
          required: true
          schema: {type: integer, enum: [7, 30, 90], x-go-type: int}
      responses:
        "200":
          description: The analytics report.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AnalyticsReport"
        default:
          $ref: "#/components/responses/Error"
  /analytics/events:
    post:
      operationId: recordAnalyticsEvent
      tags: [pro]
      summary: A view counts once per viewer and target in 30 minutes. A PRO's own activity never counts.
      security: [{}, {bearerAuth: []}]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/AnalyticsEvent"
      responses:
        "204":
          description: The event was processed.
        default:
          $ref: "#/components/responses/Error"
  /listings:
    get:
      operationId: searchListings
      tags: [market]
      summary: Lists active and reserved listings. Price filters and sorts require `currency`.
      security: [{}, {bearerAuth: []}]
      parameters:
        - name: kind
          in: query
          description: Both kinds are listed when omitted.
          schema: {$ref: "#/components/schemas/ListingKind"}
        - $ref: "#/components/parameters/SearchText"
        - $ref: "#/components/parameters/BrandFilter"
        - name: yearMin
          in: query
          schema: {$ref: "#/components/schemas/ModelYear"}
        - name: yearMax
          in: query
          schema: {$ref: "#/components/schemas/ModelYear"}
        - name: priceMin
          in: query
          schema: {type: string, pattern: '^\d{1,12}(\.\d{1,2})?$'}
        - name: priceMax
          in: query
          schema: {type: string, pattern: '^\d{1,12}(\.\d{1,2})?$'}
        - name: currency
          in: query
          schema: {$ref: "#/components/schemas/CurrencyCode"}
        - name: condition
          in: query
          schema: {type: array, maxItems: 5, items: {$ref: "#/components/schemas/Condition"}}
        - name: country
          in: query
          schema: {type: array, maxItems: 250, items: {$ref: "#/components/schemas/CountryCode"}}
        - name: proId
          in: query
          schema: {$ref: "#/components/schemas/Id"}
        - name: sort
          in: query
          schema: {$ref: "#/components/schemas/ListingSort"}
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ListingPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: createListing
      tags: [market]
      summary: Creates a listing, active unless `state` is `draft`. A replayed `id` returns the existing record.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ListingInput"
      responses:
        "201":
          description: The listing.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Listing"
        default:
          $ref: "#/components/responses/Error"
  /listings/{listingId}:
    parameters:
      - $ref: "#/components/parameters/ListingId"
    get:
      operationId: getListing
      tags: [market]
      summary: Only the seller can read a draft, sold or removed listing.
      security: [{}, {bearerAuth: []}]
      responses:
        "200":
          description: The listing.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Listing"
        default:
          $ref: "#/components/responses/Error"
    patch:
      operationId: updateListing
      tags: [market]
      summary: Changes the given fields. `id`, `kind` and `vehicleId` are fixed at creation.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ListingInput"
      responses:
        "200":
          description: The listing.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Listing"
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: deleteDraftListing
      tags: [market]
      responses:
        "204":
          description: The draft is deleted.
        default:
          $ref: "#/components/responses/Error"
  /listings/{listingId}/history:
    parameters:
      - $ref: "#/components/parameters/ListingId"
    get:
      operationId: listListingHistory
      tags: [market]
      summary: Lists the public part of the service history. 404 unless `showHistory` is set.
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PublicEntryPage"
        default:
          $ref: "#/components/responses/Error"
  /me/listings:
    get:
      operationId: listOwnListings
      tags: [market]
      summary: Lists the caller's listings in every state, newest first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ListingPage"
        default:
          $ref: "#/components/responses/Error"
  /links/{targetType}/{targetId}:
    parameters:
      - name: targetType
        in: path
        required: true
        schema: {$ref: "#/components/schemas/LinkTargetType"}
      - $ref: "#/components/parameters/TargetId"
    get:
      operationId: openAppLink
      tags: [market]
      summary: Redirects a link from a mail or a share sheet into the app.
      security: [{}, {bearerAuth: []}]
      responses:
        "302":
          description: The `coachline://` URL.
          headers:
            Location:
              required: true
              schema:
                type: string
        default:
          $ref: "#/components/responses/Error"
  /conversations:
    get:
      operationId: listConversations
      tags: [messages]
      summary: Lists the caller's conversations, latest message first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ConversationPage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: startConversation
      tags: [messages]
      summary: Sends a message to the seller, in the caller's one conversation about the listing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ConversationCreate"
      responses:
        "201":
          description: The conversation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Conversation"
        default:
          $ref: "#/components/responses/Error"
  /conversations/{conversationId}:
    parameters:
      - $ref: "#/components/parameters/ConversationId"
    get:
      operationId: getConversation
      tags: [messages]
      responses:
        "200":
          description: The conversation.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Conversation"
        default:
          $ref: "#/components/responses/Error"
  /conversations/{conversationId}/read:
    parameters:
      - $ref: "#/components/parameters/ConversationId"
    post:
      operationId: markConversationRead
      tags: [messages]
      responses:
        "204":
          description: The caller has no unread message in it.
        default:
          $ref: "#/components/responses/Error"
  /conversations/{conversationId}/messages:
    parameters:
      - $ref: "#/components/parameters/ConversationId"
    get:
      operationId: listMessages
      tags: [messages]
      summary: Lists messages, newest first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/MessagePage"
        default:
          $ref: "#/components/responses/Error"
    post:
      operationId: sendMessage
      tags: [messages]
      summary: A replayed `id` returns the existing record.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/MessageCreate"
      responses:
        "201":
          description: The message.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Message"
        default:
          $ref: "#/components/responses/Error"
  /me/blocks:
    get:
      operationId: listBlocks
      tags: [messages]
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BlockPage"
        default:
          $ref: "#/components/responses/Error"
  /me/blocks/{userId}:
    parameters:
      - $ref: "#/components/parameters/UserId"
    put:
      operationId: blockUser
      tags: [messages]
      summary: Stops messages both ways with a user who shares a conversation with the caller.
      responses:
        "204":
          description: The user is blocked.
        default:
          $ref: "#/components/responses/Error"
    delete:
      operationId: unblockUser
      tags: [messages]
      responses:
        "204":
          description: The user is not blocked.
        default:
          $ref: "#/components/responses/Error"
  /reports:
    post:
      operationId: createReport
      tags: [moderation]
      summary: Reports content that the caller can read. A second open report of one target changes nothing.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReportCreate"
      responses:
        "204":
          description: The report is in the queue.
        default:
          $ref: "#/components/responses/Error"
  /moderation/verifications:
    get:
      operationId: listVerifications
      tags: [moderation]
      summary: Lists applications and name changes, oldest first.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BusinessProfilePage"
        default:
          $ref: "#/components/responses/Error"
  /moderation/verifications/{proId}:
    parameters:
      - $ref: "#/components/parameters/ProId"
    post:
      operationId: decideVerification
      tags: [moderation]
      summary: A rejection needs `reason`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/VerificationDecision"
      responses:
        "200":
          description: The business profile.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BusinessProfile"
        default:
          $ref: "#/components/responses/Error"
  /moderation/reports:
    get:
      operationId: listReports
      tags: [moderation]
      summary: Lists open reports, oldest first, without those about the caller.
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ReportPage"
        default:
          $ref: "#/components/responses/Error"
  /moderation/reports/{reportId}:
    parameters:
      - $ref: "#/components/parameters/ReportId"
    post:
      operationId: decideReport
      tags: [moderation]
      summary: Upholding removes the content or suspends the PRO.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ReportDecision"
      responses:
        "204":
          description: The report is resolved.
        default:
          $ref: "#/components/responses/Error"
  /moderation/suspensions:
    get:
      operationId: listSuspensions
      tags: [moderation]
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: One page.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/BusinessProfilePage"
        default:
          $ref: "#/components/responses/Error"
  /moderation/suspensions/{proId}:
    parameters:
      - $ref: "#/components/parameters/ProId"
    delete:
      operationId: liftSuspension
      tags: [moderation]
      responses:
        "204":
          description: The PRO is verified again.
        default:
          $ref: "#/components/responses/Error"
  /me/counts:
    get:
      operationId: getAccountCounts
      tags: [account]
      summary: Returns the figures for badges and menu rows.
      responses:
        "200":
          description: The account counts.
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/AccountCounts"
        default:
          $ref: "#/components/responses/Error"
  /me/export:
    get:
      operationId: exportAccount
      tags: [account, streaming]
      summary: Streams the caller's records as JSON and CSV, with their files.
      responses:
        "200":
          description: A ZIP archive.
          content:
            application/zip: {}
        default:
          $ref: "#/components/responses/Error"
  /ws:
    get:
      operationId: openSocket
      tags: [operations, streaming]
      summary: Upgrades to a WebSocket that reads `SocketCommand` and writes `RealtimeEvent`.
      security: [{}, {bearerAuth: []}]
      responses:
        "101":
          description: The socket is open.
        default:
          $ref: "#/components/responses/Error"
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema:
        type: string
        maxLength: 500
    Limit:
      name: limit
      in: query
      description: Page size; 20 when omitted.
      schema:
        type: integer
        minimum: 1
        maximum: 100
    SearchText:
      name: q
      in: query
      schema:
        type: string
        maxLength: 120
    VehicleId:
      name: vehicleId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    EntryId:
      name: entryId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    DocumentId:
      name: documentId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    ValuationId:
      name: valuationId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    ReminderId:
      name: reminderId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    GrantId:
      name: grantId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    ProId:
      name: proId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    PortfolioItemId:
      name: portfolioItemId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    ListingId:
      name: listingId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    ConversationId:
      name: conversationId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    ReportId:
      name: reportId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    TransferId:
      name: transferId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    TargetId:
      name: targetId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    UserId:
      name: userId
      in: path
      required: true
      schema:
        $ref: "#/components/schemas/Id"
    SpecializationFilter:
      name: specialization
      in: query
      schema:
        $ref: "#/components/schemas/CatalogKeys"
    BrandFilter:
      name: brand
      in: query
      schema:
        $ref: "#/components/schemas/CatalogKeys"
    ServiceFilter:
      name: service
      in: query
      schema:
        $ref: "#/components/schemas/CatalogKeys"
    OriginLatitude:
      name: lat
      in: query
      schema:
        $ref: "#/components/schemas/Latitude"
    OriginLongitude:
      name: lng
      in: query
      schema:
        $ref: "#/components/schemas/Longitude"
    RadiusKm:
      name: radiusKm
      in: query
      description: Requires `lat` and `lng`.
      schema:
        type: number
        format: double
        minimum: 0
        maximum: 20000
  responses:
    Error:
      description: The request failed.
      content:
        application/problem+json:
          schema:
            $ref: "#/components/schemas/Problem"
  schemas:
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title:
          type: string
        status:
          type: integer
        code:
          type: string
          description: Stable identifier that clients translate.
        detail:
          type: string
        params:
          type: object
          description: Values for the translated message, such as `limit`.
          additionalProperties: true
        errors:
          type: array
          items:
            $ref: "#/components/schemas/FieldError"
    FieldError:
      type: object
      required: [field, code]
      properties:
        field:
          type: string
        code:
          type: string
        limit:
          type: integer
    Id:
      type: string
      format: uuid
    Name:
      type: string
      maxLength: 120
      pattern: '[^\s\p{Z}\x0b\x85]'
    ShortText:
      type: string
      maxLength: 120
    LongText:
      type: string
      maxLength: 10000
    CalendarDate:
      type: string
      format: date
    Timestamp:
      type: string
      format: date-time
    NextCursor:
      type: string
      nullable: true
    Amount:
      type: string
      pattern: '^\d{1,12}(\.\d{1,2})?$'
      example: "1250.50"
      x-go-type: decimal.Decimal
      x-go-type-import:
        path: github.com/shopspring/decimal
    CurrencyCode:
      type: string
      pattern: "^[A-Z]{3}$"
      description: ISO 4217.
    CountryCode:
      type: string
      pattern: "^[A-Z]{2}$"
      description: ISO 3166-1.
    Language:
      type: string
      enum: [en, nl, fr, de]
    EmailAddress:
      type: string
      maxLength: 254
      description: Trimmed and compared without case.
    SignInCodeRequest:
      type: object
      required: [email]
      properties:
        email:
          $ref: "#/components/schemas/EmailAddress"
        language:
          $ref: "#/components/schemas/Language"
    SignInCodeVerification:
      type: object
      required: [email, code]
      properties:
        email:
          $ref: "#/components/schemas/EmailAddress"
        code:
          type: string
          pattern: '^\d{6}$'
    GoogleSignIn:
      type: object
      required: [idToken]
      properties:
        idToken:
          type: string
          minLength: 1
          maxLength: 8192
    Session:
      type: object
      required: [token, user]
      properties:
        token:
          type: string
        user:
          $ref: "#/components/schemas/User"
    Role:
      type: string
      enum: [owner, pro, moderator]
    Theme:
      type: string
      enum: [system, light, dark]
    User:
      type: object
      required: [id, email, displayName, role, language, theme, timeZone, createdAt]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        email:
          type: string
        displayName:
          type: string
          description: Empty until onboarding is complete.
        role:
          $ref: "#/components/schemas/Role"
        language:
          $ref: "#/components/schemas/Language"
        theme:
          $ref: "#/components/schemas/Theme"
        country:
          $ref: "#/components/schemas/CountryCode"
        timeZone:
          type: string
        createdAt:
          $ref: "#/components/schemas/Timestamp"
    UserPatch:
      type: object
      properties:
        displayName:
          $ref: "#/components/schemas/Name"
        language:
          $ref: "#/components/schemas/Language"
        theme:
          $ref: "#/components/schemas/Theme"
        country:
          $ref: "#/components/schemas/CountryCode"
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
          example: Europe/Amsterdam
    MediaKey:
      type: string
      pattern: '^[0-9a-f]{32}\.[a-z0-9]{3,4}$'
    MediaKeys:
      type: array
      maxItems: 30
      uniqueItems: true
      items:
        $ref: "#/components/schemas/MediaKey"
    Media:
      type: object
      required: [mediaKey, mime, sizeBytes]
      properties:
        mediaKey:
          $ref: "#/components/schemas/MediaKey"
        mime:
          type: string
        sizeBytes:
          type: integer
          format: int64
    ModelYear:
      type: integer
      minimum: 1886
      maximum: 9999
    Vin:
      type: string
      maxLength: 64
      description: Trimmed and upper-cased, then validated by year. Empty when unknown.
    Mileage:
      type: integer
      minimum: 0
      maximum: 2000000
    MileageUnit:
      type: string
      enum: [km, mi]
    Transmission:
      type: string
      enum: [manual, automatic, other]
    Condition:
      type: string
      enum: [concours, excellent, good, fair, project]
    MatchingNumbers:
      type: string
      enum: ["yes", "no", unknown]
    EditedAt:
      type: string
      format: date-time
      description: Device time of the edit. The time of receipt when omitted.
    SentAt:
      type: string
      format: date-time
      description: Device time of this attempt, set again on each retry. It cancels the clock error in `editedAt`.
    VehicleAccess:
      type: string
      description: The caller's access, as owner or through a grant.
      enum: [owner, read_write, read]
    Vehicle:
      type: object
      required: [id, ownerId, ownerName, access, year, make, model, vin, mileage, mileageUnit, engine, transmission, color, condition, matchingNumbers, photoKeys, latestMileage, entryCount, verifiedEntryCount, createdAt, revision]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        ownerId:
          $ref: "#/components/schemas/Id"
        ownerName:
          type: string
        access:
          $ref: "#/components/schemas/VehicleAccess"
        year:
          $ref: "#/components/schemas/ModelYear"
        make:
          $ref: "#/components/schemas/Name"
        model:
          $ref: "#/components/schemas/Name"
        vin:
          $ref: "#/components/schemas/Vin"
        mileage:
          $ref: "#/components/schemas/Mileage"
        mileageUnit:
          $ref: "#/components/schemas/MileageUnit"
        engine:
          $ref: "#/components/schemas/ShortText"
        transmission:
          $ref: "#/components/schemas/Transmission"
        color:
          $ref: "#/components/schemas/ShortText"
        condition:
          $ref: "#/components/schemas/Condition"
        matchingNumbers:
          $ref: "#/components/schemas/MatchingNumbers"
        photoKeys:
          $ref: "#/components/schemas/MediaKeys"
        latestMileage:
          type: integer
          description: The greater of `mileage` and the newest entry's mileage.
        entryCount:
          type: integer
        verifiedEntryCount:
          type: integer
        listingId:
          type: string
          format: uuid
          description: The active or reserved listing.
        archivedAt:
          type: string
          format: date-time
          description: Set once transferred to a buyer.
        createdAt:
          $ref: "#/components/schemas/Timestamp"
        revision:
          type: integer
          description: Increases with every write to the vehicle or its records.
    VehicleCreate:
      type: object
      required: [year, make, model, mileage, mileageUnit, transmission, condition]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        year:
          $ref: "#/components/schemas/ModelYear"
        make:
          $ref: "#/components/schemas/Name"
        model:
          $ref: "#/components/schemas/Name"
        vin:
          $ref: "#/components/schemas/Vin"
        mileage:
          $ref: "#/components/schemas/Mileage"
        mileageUnit:
          $ref: "#/components/schemas/MileageUnit"
        engine:
          $ref: "#/components/schemas/ShortText"
        transmission:
          $ref: "#/components/schemas/Transmission"
        color:
          $ref: "#/components/schemas/ShortText"
        condition:
          $ref: "#/components/schemas/Condition"
        matchingNumbers:
          $ref: "#/components/schemas/MatchingNumbers"
        photoKeys:
          $ref: "#/components/schemas/MediaKeys"
    VehiclePatch:
      type: object
      properties:
        year:
          $ref: "#/components/schemas/ModelYear"
        make:
          $ref: "#/components/schemas/Name"
        model:
          $ref: "#/components/schemas/Name"
        vin:
          $ref: "#/components/schemas/Vin"
        mileage:
          $ref: "#/components/schemas/Mileage"
        mileageUnit:
          $ref: "#/components/schemas/MileageUnit"
        engine:
          $ref: "#/components/schemas/ShortText"
        transmission:
          $ref: "#/components/schemas/Transmission"
        color:
          $ref: "#/components/schemas/ShortText"
        condition:
          $ref: "#/components/schemas/Condition"
        matchingNumbers:
          $ref: "#/components/schemas/MatchingNumbers"
        addPhotoKeys:
          $ref: "#/components/schemas/MediaKeys"
        removePhotoKeys:
          $ref: "#/components/schemas/MediaKeys"
        coverPhotoKey:
          $ref: "#/components/schemas/MediaKey"
        editedAt:
          $ref: "#/components/schemas/EditedAt"
        sentAt:
          $ref: "#/components/schemas/SentAt"
    VehiclePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Vehicle"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    AttachmentIds:
      type: array
      description: Ids of documents of the same vehicle.
      maxItems: 30
      uniqueItems: true
      items:
        $ref: "#/components/schemas/Id"
    VehicleIdentity:
      type: object
      description: The vehicle as it was described when a verified entry was written.
      required: [year, make, model, vin]
      properties:
        year:
          $ref: "#/components/schemas/ModelYear"
        make:
          $ref: "#/components/schemas/Name"
        model:
          $ref: "#/components/schemas/Name"
        vin:
          $ref: "#/components/schemas/Vin"
    ServiceEntry:
      type: object
      required: [id, vehicleId, date, title, description, verified, attachmentIds, attachments, createdAt]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        vehicleId:
          $ref: "#/components/schemas/Id"
        date:
          $ref: "#/components/schemas/CalendarDate"
        mileage:
          $ref: "#/components/schemas/Mileage"
        title:
          $ref: "#/components/schemas/Name"
        description:
          $ref: "#/components/schemas/LongText"
        cost:
          $ref: "#/components/schemas/Amount"
        currency:
          $ref: "#/components/schemas/CurrencyCode"
        proId:
          $ref: "#/components/schemas/Id"
        proName:
          type: string
          description: Present with `proId` while that PRO is verified.
        createdBy:
          $ref: "#/components/schemas/Id"
        verified:
          type: boolean
        verifiedVehicle:
          $ref: "#/components/schemas/VehicleIdentity"
        attachmentIds:
          $ref: "#/components/schemas/AttachmentIds"
        attachments:
          type: array
          items:
            $ref: "#/components/schemas/Document"
        createdAt:
          $ref: "#/components/schemas/Timestamp"
    ServiceEntryCreate:
      type: object
      required: [date, title]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        date:
          $ref: "#/components/schemas/CalendarDate"
        mileage:
          $ref: "#/components/schemas/Mileage"
        title:
          $ref: "#/components/schemas/Name"
        description:
          $ref: "#/components/schemas/LongText"
        cost:
          $ref: "#/components/schemas/Amount"
        currency:
          $ref: "#/components/schemas/CurrencyCode"
        proId:
          $ref: "#/components/schemas/Id"
        attachmentIds:
          $ref: "#/components/schemas/AttachmentIds"
    ServiceEntryPatch:
      type: object
      properties:
        date:
          $ref: "#/components/schemas/CalendarDate"
        mileage:
          nullable: true
          allOf: [{$ref: "#/components/schemas/Mileage"}]
        title:
          $ref: "#/components/schemas/Name"
        description:
          $ref: "#/components/schemas/LongText"
        cost:
          nullable: true
          allOf: [{$ref: "#/components/schemas/Amount"}]
        currency:
          nullable: true
          allOf: [{$ref: "#/components/schemas/CurrencyCode"}]
        proId:
          nullable: true
          allOf: [{$ref: "#/components/schemas/Id"}]
        addAttachmentIds:
          $ref: "#/components/schemas/AttachmentIds"
        removeAttachmentIds:
          $ref: "#/components/schemas/AttachmentIds"
        editedAt:
          $ref: "#/components/schemas/EditedAt"
        sentAt:
          $ref: "#/components/schemas/SentAt"
    ServiceEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ServiceEntry"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    Document:
      type: object
      required: [id, vehicleId, mediaKey, mime, sizeBytes, name, uploadedAt]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        vehicleId:
          $ref: "#/components/schemas/Id"
        mediaKey:
          $ref: "#/components/schemas/MediaKey"
        mime:
          type: string
        sizeBytes:
          type: integer
          format: int64
        name:
          $ref: "#/components/schemas/Name"
        uploadedAt:
          $ref: "#/components/schemas/Timestamp"
    DocumentCreate:
      type: object
      required: [mediaKey, name]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        mediaKey:
          $ref: "#/components/schemas/MediaKey"
        name:
          $ref: "#/components/schemas/Name"
    DocumentPatch:
      type: object
      properties:
        name:
          $ref: "#/components/schemas/Name"
        editedAt:
          $ref: "#/components/schemas/EditedAt"
        sentAt:
          $ref: "#/components/schemas/SentAt"
    DocumentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Document"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    ValuationSource:
      type: string
      enum: [owner, appraisal, sale]
    Valuation:
      type: object
      required: [id, vehicleId, date, amount, currency, source, createdAt]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        vehicleId:
          $ref: "#/components/schemas/Id"
        date:
          $ref: "#/components/schemas/CalendarDate"
        amount:
          $ref: "#/components/schemas/Amount"
        currency:
          $ref: "#/components/schemas/CurrencyCode"
        source:
          $ref: "#/components/schemas/ValuationSource"
        createdAt:
          $ref: "#/components/schemas/Timestamp"
    ValuationCreate:
      type: object
      required: [date, amount, currency, source]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        date:
          $ref: "#/components/schemas/CalendarDate"
        amount:
          $ref: "#/components/schemas/Amount"
        currency:
          $ref: "#/components/schemas/CurrencyCode"
        source:
          $ref: "#/components/schemas/ValuationSource"
    ValuationPatch:
      type: object
      properties:
        date:
          $ref: "#/components/schemas/CalendarDate"
        amount:
          $ref: "#/components/schemas/Amount"
        currency:
          $ref: "#/components/schemas/CurrencyCode"
        source:
          $ref: "#/components/schemas/ValuationSource"
        editedAt:
          $ref: "#/components/schemas/EditedAt"
        sentAt:
          $ref: "#/components/schemas/SentAt"
    ValuationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Valuation"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    ReminderState:
      type: string
      enum: [active, due, done]
    RecurrenceBasis:
      type: string
      enum: [completion, due]
    RepeatMonths:
      type: integer
      minimum: 1
      maximum: 600
    RepeatDistance:
      type: integer
      minimum: 1
      maximum: 1000000
    Reminder:
      type: object
      required: [id, vehicleId, title, recurrenceBasis, state, createdAt]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        vehicleId:
          $ref: "#/components/schemas/Id"
        title:
          $ref: "#/components/schemas/Name"
        dueDate:
          $ref: "#/components/schemas/CalendarDate"
        dueMileage:
          $ref: "#/components/schemas/Mileage"
        repeatMonths:
          $ref: "#/components/schemas/RepeatMonths"
        repeatDistance:
          $ref: "#/components/schemas/RepeatDistance"
        recurrenceBasis:
          $ref: "#/components/schemas/RecurrenceBasis"
        state:
          $ref: "#/components/schemas/ReminderState"
        completedOn:
          $ref: "#/components/schemas/CalendarDate"
        lastNotifiedAt:
          $ref: "#/components/schemas/Timestamp"
        createdAt:
          $ref: "#/components/schemas/Timestamp"
    ReminderCreate:
      type: object
      required: [title]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        title:
          $ref: "#/components/schemas/Name"
        dueDate:
          $ref: "#/components/schemas/CalendarDate"
        dueMileage:
          $ref: "#/components/schemas/Mileage"
        repeatMonths:
          $ref: "#/components/schemas/RepeatMonths"
        repeatDistance:
          $ref: "#/components/schemas/RepeatDistance"
        recurrenceBasis:
          $ref: "#/components/schemas/RecurrenceBasis"
    ReminderPatch:
      type: object
      properties:
        title:
          $ref: "#/components/schemas/Name"
        dueDate:
          nullable: true
          allOf: [{$ref: "#/components/schemas/CalendarDate"}]
        dueMileage:
          nullable: true
          allOf: [{$ref: "#/components/schemas/Mileage"}]
        repeatMonths:
          nullable: true
          allOf: [{$ref: "#/components/schemas/RepeatMonths"}]
        repeatDistance:
          nullable: true
          allOf: [{$ref: "#/components/schemas/RepeatDistance"}]
        recurrenceBasis:
          $ref: "#/components/schemas/RecurrenceBasis"
        editedAt:
          $ref: "#/components/schemas/EditedAt"
        sentAt:
          $ref: "#/components/schemas/SentAt"
    ReminderPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Reminder"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    ReminderList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Reminder"
    ReminderCompletion:
      type: object
      description: Without `mileage`, the vehicle's latest mileage applies.
      required: [completedOn]
      properties:
        completedOn:
          $ref: "#/components/schemas/CalendarDate"
        mileage:
          $ref: "#/components/schemas/Mileage"
        successorId:
          $ref: "#/components/schemas/Id"
    RecallStatus:
      type: string
      enum: [found, none_for_year, no_us_data, not_loaded]
    Recall:
      type: object
      required: [campaignNumber, component, summary, consequence, remedy, isEquipment, models]
      properties:
        campaignNumber:
          type: string
        reportDate:
          $ref: "#/components/schemas/CalendarDate"
        component:
          type: string
        summary:
          type: string
        consequence:
          type: string
        remedy:
          type: string
        isEquipment:
          type: boolean
          description: The campaign covers a replacement part or accessory.
        models:
          type: array
          items:
            type: string
    RecallResult:
      type: object
      required: [status, items]
      properties:
        status:
          $ref: "#/components/schemas/RecallStatus"
        newestReportDate:
          $ref: "#/components/schemas/CalendarDate"
        items:
          type: array
          items:
            $ref: "#/components/schemas/Recall"
    GrantScope:
      type: string
      enum: [read, read_write]
    GrantState:
      type: string
      enum: [active, revoked, expired]
    AccessGrant:
      type: object
      required: [id, vehicleId, ownerId, proId, proName, scope, state, createdAt]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        vehicleId:
          $ref: "#/components/schemas/Id"
        ownerId:
          $ref: "#/components/schemas/Id"
        proId:
          $ref: "#/components/schemas/Id"
        proName:
          type: string
        scope:
          $ref: "#/components/schemas/GrantScope"
        expiresAt:
          $ref: "#/components/schemas/Timestamp"
        state:
          $ref: "#/components/schemas/GrantState"
        createdAt:
          $ref: "#/components/schemas/Timestamp"
    AccessGrantCreate:
      type: object
      required: [proId, scope]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        proId:
          $ref: "#/components/schemas/Id"
        scope:
          $ref: "#/components/schemas/GrantScope"
        expiresAt:
          $ref: "#/components/schemas/Timestamp"
    AccessGrantPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/AccessGrant"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    ImportField:
      type: string
      enum: [date, day, month, year, title, description, mileage, unit, cost, currency, ignore]
    DateOrder:
      type: string
      enum: [dmy, mdy]
    DecimalMark:
      type: string
      enum: [point, comma]
    ImportQuestionType:
      type: string
      enum: [columns, currency, unit, dateOrder, decimalMark]
    ImportColumn:
      type: object
      required: [header, example, field]
      properties:
        header:
          type: string
        example:
          type: string
        field:
          $ref: "#/components/schemas/ImportField"
    ImportQuestion:
      type: object
      description: A query parameter that the file leaves open, with a value that depends on it.
      required: [parameter, example]
      properties:
        parameter:
          $ref: "#/components/schemas/ImportQuestionType"
        example:
          type: string
    ImportRowError:
      type: object
      required: [line, column, code, value]
      properties:
        line:
          type: integer
        column:
          type: string
        code:
          type: string
        value:
          type: string
    ImportWorkbook:
      type: object
      description: Present for a workbook with several visible sheets. `sheet` is the one that was read.
      required: [sheet, sheetNames]
      properties:
        sheet:
          type: string
        sheetNames:
          type: array
          items:
            type: string
    EntryImport:
      type: object
      description: The result of an import. `errors` and `entries` hold the first 50 of each.
      required: [columns, questions, errors, errorCount, entries, newCount, duplicateCount]
      properties:
        workbook:
          $ref: "#/components/schemas/ImportWorkbook"
        columns:
          type: array
          items:
            $ref: "#/components/schemas/ImportColumn"
        questions:
          type: array
          items:
            $ref: "#/components/schemas/ImportQuestion"
        errors:
          type: array
          items:
            $ref: "#/components/schemas/ImportRowError"
        errorCount:
          type: integer
        entries:
          type: array
          items:
            $ref: "#/components/schemas/ServiceEntryCreate"
        newCount:
          type: integer
        duplicateCount:
          type: integer
    TransferCreate:
      type: object
      description: Costs and documents are withheld unless named.
      required: [email]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        email:
          $ref: "#/components/schemas/EmailAddress"
        includeCosts:
          type: boolean
        documentIds:
          type: array
          maxItems: 10000
          uniqueItems: true
          items:
            $ref: "#/components/schemas/Id"
    Transfer:
      type: object
      required: [id, isIncoming, vehicleId, vehicle, sellerName, email, includeCosts, entryCount, documentCount, expiresAt, createdAt]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        isIncoming:
          type: boolean
        vehicleId:
          $ref: "#/components/schemas/Id"
        vehicle:
          $ref: "#/components/schemas/VehicleIdentity"
        sellerName:
          type: string
        email:
          type: string
        includeCosts:
          type: boolean
        entryCount:
          type: integer
        documentCount:
          type: integer
        expiresAt:
          $ref: "#/components/schemas/Timestamp"
        createdAt:
          $ref: "#/components/schemas/Timestamp"
    TransferPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Transfer"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    CatalogKey:
      type: string
      pattern: "^[a-z0-9_]{1,40}$"
    CatalogKeys:
      type: array
      maxItems: 200
      uniqueItems: true
      items:
        $ref: "#/components/schemas/CatalogKey"
    Latitude:
      type: number
      format: double
      minimum: -90
      maximum: 90
    Longitude:
      type: number
      format: double
      minimum: -180
      maximum: 180
    Labels:
      type: object
      required: [en, nl, fr, de]
      properties:
        en:
          type: string
        nl:
          type: string
        fr:
          type: string
        de:
          type: string
    CatalogItem:
      type: object
      required: [key, labels]
      properties:
        key:
          $ref: "#/components/schemas/CatalogKey"
        labels:
          $ref: "#/components/schemas/Labels"
    CatalogItemList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/CatalogItem"
    Brand:
      type: object
      required: [key, name, aliases]
      properties:
        key:
          $ref: "#/components/schemas/CatalogKey"
        name:
          type: string
        aliases:
          type: array
          items:
            type: string
    BrandList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Brand"
    City:
      type: object
      required: [name, region, country, lat, lng]
      properties:
        name:
          type: string
        region:
          type: string
        country:
          $ref: "#/components/schemas/CountryCode"
        lat:
          $ref: "#/components/schemas/Latitude"
        lng:
          $ref: "#/components/schemas/Longitude"
    CityList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/City"
    Location:
      type: object
      required: [lat, lng]
      properties:
        lat:
          $ref: "#/components/schemas/Latitude"
        lng:
          $ref: "#/components/schemas/Longitude"
    ProSummary:
      type: object
      required: [id, businessName, city, country, location, specializations, ratingAvg, ratingCount]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        businessName:
          type: string
        city:
          type: string
        country:
          $ref: "#/components/schemas/CountryCode"
        location:
          $ref: "#/components/schemas/Location"
        specializations:
          $ref: "#/components/schemas/CatalogKeys"
        ratingAvg:
          type: number
          format: double
        ratingCount:
          type: integer
        coverKey:
          $ref: "#/components/schemas/MediaKey"
        distanceKm:
          type: number
          format: double
    ProPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ProSummary"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    ProProfile:
      type: object
      description: A guest gets no `phone`, `email` or `website`, only `hasContactDetails`.
      required: [id, businessName, city, country, location, specializations, ratingAvg, ratingCount, about, lang, brands, services, address, hasContactDetails, ratingDistribution, isOwn, isSaved]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        businessName:
          type: string
        city:
          type: string
        country:
          $ref: "#/components/schemas/CountryCode"
        location:
          $ref: "#/components/schemas/Location"
        specializations:
          $ref: "#/components/schemas/CatalogKeys"
        ratingAvg:
          type: number
          format: double
        ratingCount:
          type: integer
        coverKey:
          $ref: "#/components/schemas/MediaKey"
        about:
          type: string
        lang:
          $ref: "#/components/schemas/Language"
        brands:
          $ref: "#/components/schemas/CatalogKeys"
        services:
          $ref: "#/components/schemas/CatalogKeys"
        address:
          type: string
        phone:
          type: string
        email:
          type: string
        website:
          type: string
        hasContactDetails:
          type: boolean
        ratingDistribution:
          type: array
          description: The number of reviews with 1 to 5 stars.
          items:
            type: integer
        isOwn:
          type: boolean
        isSaved:
          type: boolean
        ownReview:
          $ref: "#/components/schemas/Review"
    MapCluster:
      type: object
      description: One grid cell. `pro` is present when `count` is 1.
      required: [location, count, spanDegrees]
      properties:
        location:
          $ref: "#/components/schemas/Location"
        count:
          type: integer
        spanDegrees:
          type: number
          format: double
          description: 0 when all PROs share one location.
        pro:
          $ref: "#/components/schemas/ProSummary"
    MapClusterList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/MapCluster"
    Rating:
      type: integer
      minimum: 1
      maximum: 5
    Review:
      type: object
      required: [id, proId, authorId, authorName, rating, text, createdAt]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        proId:
          $ref: "#/components/schemas/Id"
        authorId:
          $ref: "#/components/schemas/Id"
        authorName:
          type: string
        rating:
          $ref: "#/components/schemas/Rating"
        text:
          type: string
        createdAt:
          $ref: "#/components/schemas/Timestamp"
    ReviewInput:
      type: object
      required: [rating]
      properties:
        rating:
          $ref: "#/components/schemas/Rating"
        text:
          $ref: "#/components/schemas/LongText"
    ReviewPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Review"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    FavoriteType:
      type: string
      enum: [pro, listing]
    Favorite:
      type: object
      required: [targetType, targetId, createdAt]
      properties:
        targetType:
          $ref: "#/components/schemas/FavoriteType"
        targetId:
          $ref: "#/components/schemas/Id"
        pro:
          $ref: "#/components/schemas/ProSummary"
        listing:
          $ref: "#/components/schemas/ListingSummary"
        createdAt:
          $ref: "#/components/schemas/Timestamp"
    FavoritePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Favorite"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    ProStatus:
      type: string
      enum: [pending, verified, rejected, suspended]
    ProApplication:
      type: object
      description: Without `location`, the city is geocoded.
      required: [businessName, specializations, address, city, country, registrationDocumentKey]
      properties:
        businessName:
          $ref: "#/components/schemas/Name"
        about:
          $ref: "#/components/schemas/LongText"
        lang:
          $ref: "#/components/schemas/Language"
        specializations:
          $ref: "#/components/schemas/CatalogKeys"
        brands:
          $ref: "#/components/schemas/CatalogKeys"
        services:
          $ref: "#/components/schemas/CatalogKeys"
        address:
          $ref: "#/components/schemas/Name"
        city:
          $ref: "#/components/schemas/Name"
        country:
          $ref: "#/components/schemas/CountryCode"
        location:
          $ref: "#/components/schemas/Location"
        phone:
          $ref: "#/components/schemas/ShortText"
        email:
          $ref: "#/components/schemas/EmailAddress"
        website:
          type: string
          maxLength: 500
        registrationDocumentKey:
          $ref: "#/components/schemas/MediaKey"
    BusinessProfilePatch:
      type: object
      description: An empty `phone`, `email` or `website` removes it.
      properties:
        businessName:
          $ref: "#/components/schemas/Name"
        about:
          $ref: "#/components/schemas/LongText"
        lang:
          $ref: "#/components/schemas/Language"
        specializations:
          $ref: "#/components/schemas/CatalogKeys"
        brands:
          $ref: "#/components/schemas/CatalogKeys"
        services:
          $ref: "#/components/schemas/CatalogKeys"
        address:
          $ref: "#/components/schemas/Name"
        city:
          $ref: "#/components/schemas/Name"
        country:
          $ref: "#/components/schemas/CountryCode"
        location:
          $ref: "#/components/schemas/Location"
        phone:
          $ref: "#/components/schemas/ShortText"
        email:
          $ref: "#/components/schemas/EmailAddress"
        website:
          type: string
          maxLength: 500
    BusinessProfile:
      type: object
      description: A PRO profile as its owner and the moderators see it.
      required: [id, userId, businessName, about, lang, specializations, brands, services, address, city, country, location, registrationDocumentKey, status, submittedAt]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        userId:
          $ref: "#/components/schemas/Id"
        businessName:
          type: string
        pendingBusinessName:
          type: string
        about:
          type: string
        lang:
          $ref: "#/components/schemas/Language"
        specializations:
          $ref: "#/components/schemas/CatalogKeys"
        brands:
          $ref: "#/components/schemas/CatalogKeys"
        services:
          $ref: "#/components/schemas/CatalogKeys"
        address:
          type: string
        city:
          type: string
        country:
          $ref: "#/components/schemas/CountryCode"
        location:
          $ref: "#/components/schemas/Location"
        phone:
          type: string
        email:
          type: string
        website:
          type: string
        registrationDocumentKey:
          $ref: "#/components/schemas/MediaKey"
        status:
          $ref: "#/components/schemas/ProStatus"
        rejectReason:
          type: string
        submittedAt:
          $ref: "#/components/schemas/Timestamp"
    BusinessProfilePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/BusinessProfile"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    PortfolioKind:
      type: string
      enum: [photo, video]
    Caption:
      type: string
      maxLength: 500
    PortfolioItem:
      type: object
      required: [id, proId, kind, mediaKey, caption, order]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        proId:
          $ref: "#/components/schemas/Id"
        kind:
          $ref: "#/components/schemas/PortfolioKind"
        mediaKey:
          $ref: "#/components/schemas/MediaKey"
        posterKey:
          $ref: "#/components/schemas/MediaKey"
        durationSeconds:
          type: integer
        caption:
          type: string
        order:
          type: integer
    PortfolioItemList:
      type: object
      required: [items]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/PortfolioItem"
    PortfolioItemCreate:
      type: object
      required: [mediaKey]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        mediaKey:
          $ref: "#/components/schemas/MediaKey"
        posterKey:
          $ref: "#/components/schemas/MediaKey"
        caption:
          $ref: "#/components/schemas/Caption"
    PortfolioItemPatch:
      type: object
      properties:
        caption:
          $ref: "#/components/schemas/Caption"
        order:
          type: integer
          minimum: 0
          maximum: 199
    AnalyticsEventType:
      type: string
      enum: [view, contact_click, listing_view]
    AnalyticsEvent:
      type: object
      description: A `listing_view` needs `listingId`, the other types `proId`, and a guest `installationId`.
      required: [type]
      properties:
        type:
          $ref: "#/components/schemas/AnalyticsEventType"
        proId:
          $ref: "#/components/schemas/Id"
        listingId:
          $ref: "#/components/schemas/Id"
        installationId:
          $ref: "#/components/schemas/Id"
    EventCounts:
      type: object
      required: [view, contact_click, save, listing_view]
      properties:
        view:
          type: integer
        contact_click:
          type: integer
        save:
          type: integer
        listing_view:
          type: integer
    DailyEventCounts:
      type: object
      required: [date, counts]
      properties:
        date:
          $ref: "#/components/schemas/CalendarDate"
        counts:
          $ref: "#/components/schemas/EventCounts"
    AnalyticsReport:
      type: object
      required: [totals, previousTotals, daily]
      properties:
        totals:
          $ref: "#/components/schemas/EventCounts"
        previousTotals:
          $ref: "#/components/schemas/EventCounts"
        daily:
          type: array
          items:
            $ref: "#/components/schemas/DailyEventCounts"
    LinkTargetType:
      type: string
      enum: [listings, pros, conversations, transfers]
    ListingKind:
      type: string
      enum: [car, part]
    ListingState:
      type: string
      enum: [draft, active, reserved, sold, removed]
    ListingSort:
      type: string
      enum: [newest, price_asc, price_desc]
    SellerType:
      type: string
      enum: [private, business]
    ListingInput:
      type: object
      description: A create needs `kind`, and takes omitted car fields and photos from `vehicleId`.
      properties:
        id:
          $ref: "#/components/schemas/Id"
        kind:
          $ref: "#/components/schemas/ListingKind"
        vehicleId:
          $ref: "#/components/schemas/Id"
        state:
          $ref: "#/components/schemas/ListingState"
        title:
          $ref: "#/components/schemas/ShortText"
        description:
          $ref: "#/components/schemas/LongText"
        price:
          nullable: true
          allOf: [{$ref: "#/components/schemas/Amount"}]
        currency:
          $ref: "#/components/schemas/CurrencyCode"
        country:
          $ref: "#/components/schemas/CountryCode"
        condition:
          $ref: "#/components/schemas/Condition"
        make:
          $ref: "#/components/schemas/ShortText"
        model:
          $ref: "#/components/schemas/ShortText"
        year:
          nullable: true
          allOf: [{$ref: "#/components/schemas/ModelYear"}]
        vin:
          $ref: "#/components/schemas/Vin"
        mileage:
          nullable: true
          allOf: [{$ref: "#/components/schemas/Mileage"}]
        mileageUnit:
          $ref: "#/components/schemas/MileageUnit"
        engine:
          $ref: "#/components/schemas/ShortText"
        transmission:
          $ref: "#/components/schemas/Transmission"
        color:
          $ref: "#/components/schemas/ShortText"
        matchingNumbers:
          $ref: "#/components/schemas/MatchingNumbers"
        partNumber:
          $ref: "#/components/schemas/ShortText"
        fitsModels:
          type: array
          maxItems: 50
          items:
            $ref: "#/components/schemas/Name"
        showHistory:
          type: boolean
        photoKeys:
          $ref: "#/components/schemas/MediaKeys"
    ListingSummary:
      type: object
      required: [id, kind, state, title, currency, condition, make, mileageUnit, transmission, matchingNumbers, partNumber, isSaved, isOwn]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        kind:
          $ref: "#/components/schemas/ListingKind"
        state:
          $ref: "#/components/schemas/ListingState"
        title:
          type: string
        price:
          $ref: "#/components/schemas/Amount"
        currency:
          $ref: "#/components/schemas/CurrencyCode"
        country:
          $ref: "#/components/schemas/CountryCode"
        condition:
          $ref: "#/components/schemas/Condition"
        make:
          type: string
        year:
          type: integer
        mileage:
          type: integer
        mileageUnit:
          $ref: "#/components/schemas/MileageUnit"
        transmission:
          $ref: "#/components/schemas/Transmission"
        matchingNumbers:
          $ref: "#/components/schemas/MatchingNumbers"
        partNumber:
          type: string
        verifiedEntryCount:
          type: integer
          description: Present when the history is shared.
        isSaved:
          type: boolean
        isOwn:
          type: boolean
        moderatedAt:
          $ref: "#/components/schemas/Timestamp"
        coverKey:
          $ref: "#/components/schemas/MediaKey"
    ListingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/ListingSummary"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    Seller:
      type: object
      required: [id, type, name, memberSince]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        type:
          $ref: "#/components/schemas/SellerType"
        name:
          type: string
        proId:
          $ref: "#/components/schemas/Id"
        memberSince:
          $ref: "#/components/schemas/Timestamp"
    Listing:
      type: object
      required: [id, kind, state, title, currency, condition, make, mileageUnit, transmission, matchingNumbers, partNumber, isSaved, isOwn, description, model, vin, engine, color, fitsModels, photoKeys, showHistory, seller, createdAt]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        kind:
          $ref: "#/components/schemas/ListingKind"
        state:
          $ref: "#/components/schemas/ListingState"
        title:
          type: string
        price:
          $ref: "#/components/schemas/Amount"
        currency:
          $ref: "#/components/schemas/CurrencyCode"
        country:
          $ref: "#/components/schemas/CountryCode"
        condition:
          $ref: "#/components/schemas/Condition"
        make:
          type: string
        year:
          type: integer
        mileage:
          type: integer
        mileageUnit:
          $ref: "#/components/schemas/MileageUnit"
        transmission:
          $ref: "#/components/schemas/Transmission"
        matchingNumbers:
          $ref: "#/components/schemas/MatchingNumbers"
        partNumber:
          type: string
        verifiedEntryCount:
          type: integer
          description: Present when the history is shared.
        isSaved:
          type: boolean
        isOwn:
          type: boolean
        moderatedAt:
          $ref: "#/components/schemas/Timestamp"
        description:
          type: string
        model:
          type: string
        vin:
          type: string
        engine:
          type: string
        color:
          type: string
        fitsModels:
          type: array
          items:
            type: string
        photoKeys:
          $ref: "#/components/schemas/MediaKeys"
        showHistory:
          type: boolean
        entryCount:
          type: integer
          description: Present when the history is shared.
        seller:
          $ref: "#/components/schemas/Seller"
        vehicleId:
          type: string
          format: uuid
          description: Present for the seller.
        conversationId:
          type: string
          format: uuid
          description: The caller's conversation as buyer.
        publishedAt:
          $ref: "#/components/schemas/Timestamp"
        createdAt:
          $ref: "#/components/schemas/Timestamp"
    PublicEntry:
      type: object
      required: [id, date, mileageUnit, title, verified]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        date:
          $ref: "#/components/schemas/CalendarDate"
        mileage:
          type: integer
        mileageUnit:
          $ref: "#/components/schemas/MileageUnit"
        title:
          type: string
        verified:
          type: boolean
        verifiedVehicle:
          $ref: "#/components/schemas/VehicleIdentity"
        proId:
          $ref: "#/components/schemas/Id"
        proName:
          type: string
    PublicEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/PublicEntry"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    RequiredText:
      type: string
      maxLength: 10000
      pattern: '[^\s\p{Z}\x0b\x85]'
    ConversationCreate:
      type: object
      required: [listingId, text]
      properties:
        id:
          type: string
          format: uuid
          description: The id of the message.
        listingId:
          $ref: "#/components/schemas/Id"
        text:
          $ref: "#/components/schemas/RequiredText"
    MessageCreate:
      type: object
      required: [text]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        text:
          $ref: "#/components/schemas/RequiredText"
    Message:
      type: object
      required: [id, conversationId, senderId, text, createdAt]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        conversationId:
          $ref: "#/components/schemas/Id"
        senderId:
          $ref: "#/components/schemas/Id"
        text:
          type: string
          description: Empty once a moderator has removed it.
        moderatedAt:
          $ref: "#/components/schemas/Timestamp"
        createdAt:
          $ref: "#/components/schemas/Timestamp"
    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Message"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    Conversation:
      type: object
      required: [id, listing, peerId, peerName, lastMessageText, lastMessageAt, unreadCount, isPeerBlocked, canSend]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        listing:
          $ref: "#/components/schemas/ListingSummary"
        peerId:
          $ref: "#/components/schemas/Id"
        peerName:
          type: string
        lastMessageText:
          type: string
        lastMessageAt:
          $ref: "#/components/schemas/Timestamp"
        unreadCount:
          type: integer
        isPeerBlocked:
          type: boolean
        canSend:
          type: boolean
    ConversationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Conversation"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    Block:
      type: object
      required: [userId, displayName, createdAt]
      properties:
        userId:
          $ref: "#/components/schemas/Id"
        displayName:
          type: string
        createdAt:
          $ref: "#/components/schemas/Timestamp"
    BlockPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Block"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    ReportTargetType:
      type: string
      enum: [listing, pro, review, message]
    VerificationOutcome:
      type: string
      enum: [approve, reject]
    ReportOutcome:
      type: string
      enum: [uphold, dismiss]
    ReportCreate:
      type: object
      required: [targetType, targetId, reason]
      properties:
        targetType:
          $ref: "#/components/schemas/ReportTargetType"
        targetId:
          $ref: "#/components/schemas/Id"
        reason:
          $ref: "#/components/schemas/RequiredText"
    Report:
      type: object
      required: [id, targetType, targetId, reason, contentText, authorName, reporterName, createdAt]
      properties:
        id:
          $ref: "#/components/schemas/Id"
        targetType:
          $ref: "#/components/schemas/ReportTargetType"
        targetId:
          $ref: "#/components/schemas/Id"
        reason:
          type: string
        contentText:
          type: string
          description: The text at the time of the report.
        authorName:
          type: string
        reporterName:
          type: string
        createdAt:
          $ref: "#/components/schemas/Timestamp"
    ReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items:
          type: array
          items:
            $ref: "#/components/schemas/Report"
        nextCursor:
          $ref: "#/components/schemas/NextCursor"
    VerificationDecision:
      type: object
      required: [decision]
      properties:
        decision:
          $ref: "#/components/schemas/VerificationOutcome"
        reason:
          $ref: "#/components/schemas/LongText"
        submittedAt:
          type: string
          format: date-time
          description: The reviewed submission. A newer one gives 409.
    ReportDecision:
      type: object
      required: [decision, reason]
      properties:
        decision:
          $ref: "#/components/schemas/ReportOutcome"
        reason:
          $ref: "#/components/schemas/RequiredText"
    AccountCounts:
      type: object
      required: [unreadMessageCount, publishedListingCount, clientVehicleCount, portfolioItemCount, mediaSizeBytes]
      properties:
        unreadMessageCount:
          type: integer
        publishedListingCount:
          type: integer
        clientVehicleCount:
          type: integer
        portfolioItemCount:
          type: integer
        mediaSizeBytes:
          type: integer
          format: int64
    SocketCommandType:
      type: string
      enum: [authenticate, subscribe]
    SocketCommand:
      type: object
      description: The first command is `authenticate`, without `token` for a guest. `subscribe` replaces the set of listings.
      required: [type]
      properties:
        type:
          $ref: "#/components/schemas/SocketCommandType"
        token:
          type: string
        listingIds:
          type: array
          maxItems: 200
          items:
            $ref: "#/components/schemas/Id"
    EventType:
      type: string
      enum: [ready, subscribed, grant.created, grant.revoked, grant.expired, entry.created, entry.updated, reminder.due, listing.changed, conversation.changed, transfer.changed, pro.changed, session.ended]
    RealtimeEvent:
      type: object
      required: [type]
      properties:
        type:
          $ref: "#/components/schemas/EventType"
        id:
          type: string
          format: uuid
          description: The record that `type` names.
        vehicleId:
          $ref: "#/components/schemas/Id"
  requestBodies:
    FileUpload:
      required: true
      content:
        multipart/form-data:
          schema:
            type: object
            required: [file]
            properties:
              file:
                type: string
                format: binary
