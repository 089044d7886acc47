# The seller is a workshop (an index into workshops.yaml) or the enthusiast of a language.
- workshop: 12
  text: carDriver
  photos: [italian-coupe.jpg, italian-coupe-detail.jpg]
  vehicle: { year: 1968, make: Alfa Romeo, model: "1750 GT Veloce", vin: "AR1361184", mileage: 84300, mileageUnit: km, engine: 1.8 l twin cam, transmission: manual, color: Rosso Alfa, condition: good, matchingNumbers: unknown }
  listing: { kind: car, price: "58500", showHistory: true }
- enthusiast: fr
  text: carRestored
  photos: [french-saloon.jpg, french-saloon-detail.jpg]
  vehicle: { year: 1969, make: Citroën, model: "DS 21 Pallas", vin: "4633021", mileage: 112400, mileageUnit: km, engine: 2.2 l inline four, transmission: manual, color: Bordeaux, condition: excellent, matchingNumbers: "yes" }
  listing: { kind: car, price: "41000", showHistory: true, state: reserved }
- enthusiast: de
  text: carRestored
  photos: [hardtop-roadster.jpg, hardtop-roadster-detail.jpg]
  vehicle: { year: 1969, make: Mercedes-Benz, model: "280 SL", vin: "11304412009876", mileage: 72900, mileageUnit: km, engine: 2.8 l inline six, transmission: automatic, color: Silver blue, condition: concours, matchingNumbers: "yes" }
  listing: { kind: car, price: "128000", showHistory: true }
- workshop: 7
  text: carRestored
  photos: [american-fastback.jpg, american-fastback-detail.jpg]
  vehicle: { year: 1967, make: Ford, model: "Mustang Fastback", vin: "7F02C148213", mileage: 138200, mileageUnit: km, engine: 4.7 l V8, transmission: manual, color: Wimbledon White, condition: excellent, matchingNumbers: "yes" }
  listing: { kind: car, price: "69500", showHistory: true }
- workshop: 0
  text: carRestored
  photos: [rear-engine-coupe.jpg, rear-engine-coupe-detail.jpg]
  vehicle: { year: 1972, make: Porsche, model: "911 S", vin: "9112300871", mileage: 96700, mileageUnit: km, engine: 2.4 l flat six, transmission: manual, color: Signal Orange, condition: excellent, matchingNumbers: "yes" }
  listing: { kind: car, price: "172000", showHistory: true }
- workshop: 9
  text: carRestored
  photos: [long-bonnet-coupe.jpg, long-bonnet-coupe-detail.jpg]
  vehicle: { year: 1964, make: Jaguar, model: "E-Type Coupé", vin: "889214", mileage: 81500, mileageUnit: km, engine: 3.8 l inline six, transmission: manual, color: British Racing Green, condition: excellent, matchingNumbers: "yes" }
  listing: { kind: car, price: "139000", showHistory: true }
- enthusiast: nl
  text: carDriver
  photos: [italian-coupe.jpg, italian-coupe-detail.jpg]
  vehicle: { year: 1972, make: Alfa Romeo, model: "GT 1300 Junior", vin: "AR1289407", mileage: 121000, mileageUnit: km, engine: 1.3 l twin cam, transmission: manual, color: Rosso Alfa, condition: fair, matchingNumbers: unknown }
  listing: { kind: car, price: "34750" }
- workshop: 15
  text: carDriver
  photos: [hardtop-roadster.jpg, hardtop-roadster-detail.jpg]
  vehicle: { year: 1965, make: Mercedes-Benz, model: "230 SL", vin: "11304210011452", mileage: 104300, mileageUnit: km, engine: 2.3 l inline six, transmission: automatic, color: Silver blue, condition: good, matchingNumbers: unknown }
  listing: { kind: car, price: "89000" }
- workshop: 23
  text: carProject
  photos: [french-saloon.jpg, french-saloon-detail.jpg]
  vehicle: { year: 1973, make: Citroën, model: "D Super 5", vin: "02FD4418", mileage: 187000, mileageUnit: km, engine: 2.2 l inline four, transmission: manual, color: Bordeaux, condition: project, matchingNumbers: unknown }
  listing: { kind: car, price: "12900" }
- enthusiast: nl
  text: carDriver
  photos: [rear-engine-coupe.jpg, rear-engine-coupe-detail.jpg]
  vehicle: { year: 1968, make: Porsche, model: "912", vin: "12803317", mileage: 143800, mileageUnit: km, engine: 1.6 l flat four, transmission: manual, color: Signal Orange, condition: good, matchingNumbers: unknown }
  listing: { kind: car, price: "54000" }
- enthusiast: fr
  text: carDriver
  photos: [long-bonnet-coupe.jpg, long-bonnet-coupe-detail.jpg]
  vehicle: { year: 1968, make: Jaguar, model: "E-Type 4.2", vin: "1E34871", mileage: 99100, mileageUnit: km, engine: 4.2 l inline six, transmission: manual, color: British Racing Green, condition: good, matchingNumbers: unknown }
  listing: { kind: car, price: "84500" }
- enthusiast: de
  text: carRestored
  photos: [american-fastback.jpg, american-fastback-detail.jpg]
  vehicle: { year: 1968, make: Ford, model: "Mustang GT", vin: "8R02S125544", mileage: 88400, mileageUnit: km, engine: 6.4 l V8, transmission: manual, color: Wimbledon White, condition: concours, matchingNumbers: "yes" }
  listing: { kind: car, price: "92000" }
- workshop: 0
  text: partOverhauled
  photos: [rev-counter.jpg]
  listing: { kind: part, title: "Rev counter, overhauled", make: Porsche, partNumber: "901.741.302.05", fitsModels: ["911", "912"], price: "640", condition: excellent }
- workshop: 3
  text: partOverhauled
  photos: [wire-wheel.jpg]
  listing: { kind: part, title: "15-inch chrome wire wheel with tyre", make: Jaguar, partNumber: "C14802", fitsModels: ["E-Type", "Mk 2"], price: "495", condition: concours }
- workshop: 1
  text: partOverhauled
  photos: [steering-wheel.jpg]
  listing: { kind: part, title: "Wood-rim steering wheel", make: Alfa Romeo, partNumber: "105.44.23.050.00", fitsModels: ["1750 GT Veloce", "Giulia", "Spider"], price: "780", condition: excellent }
- workshop: 0
  text: partOverhauled
  photos: [headlamp.jpg]
  listing: { kind: part, title: "Chrome auxiliary headlamp", make: Porsche, partNumber: "644.631.201.00", fitsModels: ["356", "911"], price: "310", condition: good }
- workshop: 19
  text: partOverhauled
  photos: [rev-counter.jpg]
  listing: { kind: part, title: "Cable-driven rev counter", make: Jaguar, partNumber: "C18639", fitsModels: ["XK 150", "Mk 2"], price: "385", condition: good }
- workshop: 14
  text: partOverhauled
  photos: [wire-wheel.jpg]
  listing: { kind: part, title: "72-spoke wire wheel", make: Austin-Healey, partNumber: "AHB8984", fitsModels: ["3000", "100-6"], price: "340", condition: good }
- workshop: 24
  text: partOverhauled
  photos: [steering-wheel.jpg]
  listing: { kind: part, title: "Three-spoke mahogany steering wheel", make: Jaguar, partNumber: "C25198", fitsModels: ["E-Type"], price: "920", condition: concours }
- workshop: 27
  text: partOverhauled
  photos: [headlamp.jpg]
  listing: { kind: part, title: "Bullet headlamp on pedestal", make: MG, partNumber: "BHA4399", fitsModels: ["TC", "TD"], price: "225", condition: fair }
