# Invented businesses. The first belongs to the PRO test login.
verified:
  - { name: Boxer Werk, city: Zeist, country: NL, language: nl, trade: engines, brands: [porsche, volkswagen] }
  - { name: Atelier Vermeer, city: Hilversum, country: NL, language: nl, trade: trim, brands: [porsche, jaguar, mercedes_benz] }
  - { name: Lakwerk Classics, city: Gouda, country: NL, language: nl, trade: body, brands: [porsche, alfa_romeo, jaguar] }
  - { name: Spaak & Velg, city: Ede, country: NL, language: nl, trade: wheels, brands: [jaguar, mg, triumph, porsche] }
  - { name: Garage De Zwaan, city: Amsterdam, country: NL, language: nl, trade: general, brands: [citroen, peugeot, daf] }
  - { name: Meterhuis Brabant, city: Eindhoven, country: NL, language: nl, trade: electrics, brands: [volvo, saab, porsche] }
  - { name: Noorderlicht Taxaties, city: Groningen, country: NL, language: nl, trade: appraisal, brands: [volvo, mercedes_benz, ford] }
  - { name: Maasstad Motoren, city: Rotterdam, country: NL, language: nl, trade: general, brands: [ford, chevrolet, dodge] }
  - { name: IJsselplaat, city: Zwolle, country: NL, language: nl, trade: body, brands: [opel, bmw, volkswagen] }
  - { name: Schelde Classics, city: Antwerpen, country: BE, language: nl, trade: general, brands: [jaguar, aston_martin, austin_healey] }
  - { name: Leder & Lijn, city: Gent, country: BE, language: nl, trade: trim, brands: [bentley, rolls_royce, jaguar] }
  - { name: Atelier du Raidillon, city: Spa, country: BE, language: fr, trade: engines, brands: [porsche, volkswagen] }
  - { name: Carrosserie des Terrils, city: Liège, country: BE, language: fr, trade: body, brands: [alfa_romeo, lancia, fiat] }
  - { name: Expertises Cinquantenaire, city: Bruxelles, country: BE, language: fr, trade: appraisal, brands: [ferrari, maserati, minerva] }
  - { name: Reiewielen, city: Brugge, country: BE, language: nl, trade: wheels, brands: [mg, morgan, triumph] }
  - { name: Stern Technik, city: Stuttgart, country: DE, language: de, trade: general, brands: [mercedes_benz] }
  - { name: Sattlerei Müller & Töchter, city: Köln, country: DE, language: de, trade: trim, brands: [mercedes_benz, bmw, ford] }
  - { name: Isar Boxermotoren, city: München, country: DE, language: de, trade: engines, brands: [porsche, volkswagen] }
  - { name: Elbblech Karosseriebau, city: Hamburg, country: DE, language: de, trade: body, brands: [borgward, opel, mercedes_benz] }
  - { name: Tachowerk Spree, city: Berlin, country: DE, language: de, trade: electrics, brands: [trabant, wartburg, bmw] }
  - { name: Gutachterbüro Taunusblick, city: Frankfurt am Main, country: DE, language: de, trade: appraisal, brands: [porsche, bmw, opel] }
  - { name: Dreiländer Oldtimer, city: Aachen, country: DE, language: de, trade: general, brands: [alfa_romeo, bmw, nsu] }
  - { name: Speichenwerk Franken, city: Nürnberg, country: DE, language: de, trade: wheels, brands: [jaguar, mercedes_benz] }
  - { name: Les Chevrons d’Or, city: Paris, country: FR, language: fr, trade: general, brands: [citroen, panhard] }
  - { name: Sellerie des Canuts, city: Lyon, country: FR, language: fr, trade: trim, brands: [citroen, facel_vega, peugeot] }
  - { name: Hunaudières Moteurs, city: Le Mans, country: FR, language: fr, trade: engines, brands: [porsche, panhard] }
  - { name: Tôlerie du Beffroi, city: Lille, country: FR, language: fr, trade: body, brands: [renault, alpine, simca] }
  - { name: Cadrans de Garonne, city: Bordeaux, country: FR, language: fr, trade: electrics, brands: [peugeot, renault, citroen] }
  - { name: Cabinet Sainte-Victoire, city: Aix-en-Provence, country: FR, language: fr, trade: appraisal, brands: [ferrari, alfa_romeo, bugatti] }
  - { name: Rayons d’Alsace, city: Strasbourg, country: FR, language: fr, trade: wheels, brands: [bugatti, delahaye, jaguar] }
pending: { name: Veluwe Klassiekers, city: Apeldoorn, country: NL, language: nl, trade: general, brands: [porsche, volvo] }
trades:
  engines:
    about: aboutEngines
    specializations: [engine_rebuilding, carburettors, gearboxes]
    services: [maintenance, diagnostics, pre_purchase_inspection]
    portfolio: [car-on-lift.jpg, rear-engine-coupe.jpg, paint-booth.mp4, rev-counter.jpg, leather-seat.jpg, rear-engine-coupe-detail.jpg, headlamp.jpg]
  trim:
    about: aboutTrim
    specializations: [upholstery, soft_tops]
    services: [full_restoration, parts_sourcing]
    portfolio: [leather-seat.jpg, steering-wheel.jpg, hardtop-roadster.jpg]
  body:
    about: aboutBody
    specializations: [paint, bodywork, parts_fabrication]
    services: [accident_repair, rust_protection, full_restoration]
    portfolio: [paint-booth.jpg, italian-coupe.jpg, italian-coupe-detail.jpg]
  wheels:
    about: aboutWheels
    specializations: [wheels_tyres, suspension, chrome_plating]
    services: [maintenance, parts_sourcing]
    portfolio: [wire-wheel.jpg, long-bonnet-coupe-detail.jpg, long-bonnet-coupe.jpg]
  general:
    about: aboutGeneral
    specializations: [restoration, brakes, cooling, hydraulics]
    services: [maintenance, roadworthiness, recommissioning, storage]
    portfolio: [french-saloon-detail.jpg, french-saloon.jpg, hardtop-roadster-detail.jpg]
  electrics:
    about: aboutElectrics
    specializations: [electrics, instruments]
    services: [diagnostics]
    portfolio: [rev-counter.jpg, headlamp.jpg]
  appraisal:
    about: aboutAppraisal
    specializations: [appraisal]
    services: [pre_purchase_inspection, valuation_report, import_registration]
    portfolio: [american-fastback-detail.jpg, american-fastback.jpg]
