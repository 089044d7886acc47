# The cars of the owner test login. Dates are days before the day of seeding.
- vehicle: { year: 1967, make: Ford, model: Mustang Fastback, vin: 7R02C203118, mileage: 88100, mileageUnit: mi, engine: 4.7 l V8, transmission: automatic, color: Wimbledon White, condition: good }
  photos: [american-fastback.jpg, american-fastback-detail.jpg]
  valuations: ["54000", "58500"]
  entries:
    - { daysAgo: 900, mileage: 85200, title: Import and first registration, cost: "2140" }
    - { daysAgo: 240, mileage: 87650, title: New radiator and hoses, cost: "865.40", attachments: [invoice.pdf] }
- vehicle: { year: 1965, make: Jaguar, model: E-Type, vin: "1E31427", mileage: 61480, mileageUnit: mi, engine: 4.2 l inline six, transmission: manual, color: British Racing Green, condition: excellent, matchingNumbers: "yes" }
  photos: [long-bonnet-coupe.jpg, long-bonnet-coupe-detail.jpg]
  valuations: ["131000", "126000", "122000"]
  reminders:
    - { title: Inspection, daysAhead: 64, repeatMonths: 24, recurrenceBasis: due }
  entries:
    - { daysAgo: 1500, mileage: 56900, title: Clutch replaced, cost: "3480" }
    - { daysAgo: 610, mileage: 59870, title: Wire wheels rebuilt, cost: "1920" }
    - { daysAgo: 130, mileage: 61300, title: Annual service, cost: "540" }
- vehicle: { year: 1973, make: Porsche, model: 911 T, vin: "9113101284", mileage: 99500, mileageUnit: km, engine: 2.4 l flat six, transmission: manual, color: Signal Orange, condition: excellent, matchingNumbers: "yes" }
  photos: [rear-engine-coupe.jpg, rear-engine-coupe-detail.jpg, rev-counter.jpg]
  valuations: ["80000", "84500", "93000", "95500", "104000"]
  reminders:
    - { title: Oil change, dueMileage: 100000, daysAhead: 90, repeatDistance: 5000, repeatMonths: 12 }
    - { title: Insurance renewal, daysAhead: 140, repeatMonths: 12, recurrenceBasis: due }
  entries:
    - { daysAgo: 2560, mileage: 86400, title: Pre-purchase inspection, cost: "395", description: Dry floors and even compression on all six cylinders. }
    - { daysAgo: 2050, mileage: 88950, title: Heat exchangers replaced, cost: "2260", attachments: [invoice.pdf] }
    - { daysAgo: 1340, mileage: 92300, title: Four new tyres, cost: "1184" }
    - { daysAgo: 980, mileage: 94100, title: Seats retrimmed, cost: "2750", attachments: [leather-seat.jpg] }
    - { daysAgo: 560, mileage: 96800, title: Carburettors cleaned and balanced, cost: "1310", verified: true }
    - { daysAgo: 251, mileage: 98740, title: Engine rebuild, cost: "8940", verified: true, description: "New pistons, cylinders, timing chains and tensioners. Run in on the test stand.", attachments: [invoice.pdf, car-on-lift.jpg] }
    - { daysAgo: 28, mileage: 100200, title: Brake fluid and hoses, cost: "186", attachments: [invoice.pdf] }
