# Invented campaigns, so that the Recalls tab has content before a real import.
- makeKey: porsche
  model: 911T
  year: 1973
  campaign: { campaignNumber: SAMPLE001, reportDate: "1974-03-12T00:00:00Z", component: "Fuel system: hoses", summary: "Sample data. A fuel hose can rub against the engine lid hinge and wear through.", consequence: Leaking fuel can ignite., remedy: The dealer reroutes the hose and fits a sleeve. }
- makeKey: porsche
  model: "911"
  year: 1973
  campaign: { campaignNumber: SAMPLE002, reportDate: "1976-09-01T00:00:00Z", component: Seat belts, summary: "Sample data. The front belt anchor bolts may not have been tightened fully.", remedy: The dealer checks the torque of both bolts. }
- makeKey: jaguar
  model: XKE
  year: 1969
  campaign: { campaignNumber: SAMPLE003, reportDate: "1970-05-20T00:00:00Z", component: Brakes, summary: "Sample data. The brake fluid warning switch can stick." }
