import { randomUUID } from "expo-crypto";
import { useState } from "react";

/** Returns the id of `record`, or a new one that lasts as long as the form, so that a create can be replayed. */
export const useRecordId = record => useState(() => record?.id ?? randomUUID())[0];
