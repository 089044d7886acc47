const CREATED_AT = "2026-01-10T10:00:00.000Z";

export const buildUser = fields => ({
	id: "user-1",
	email: "alex@example.com",
	displayName: "Alex",
	role: "owner",
	language: "en",
	theme: "system",
	country: "NL",
	timeZone: "Europe/Dublin",
	...fields,
});

const CAR_FIELDS = {
	year: 1973,
	make: "Porsche",
	model: "911 T",
	vin: "",
	mileage: 99500,
	mileageUnit: "km",
	engine: "",
	transmission: "manual",
	color: "",
	condition: "good",
	matchingNumbers: "unknown",
	photoKeys: [],
};

export const buildVehicle = fields => ({
	...CAR_FIELDS,
	id: "vehicle-1",
	ownerName: "Alex",
	access: "owner",
	latestMileage: fields?.mileage ?? CAR_FIELDS.mileage,
	entryCount: 0,
	verifiedEntryCount: 0,
	revision: 1,
	createdAt: CREATED_AT,
	...fields,
});

export const buildEntry = fields => ({
	id: "entry-1",
	vehicleId: "vehicle-1",
	date: "2025-05-03",
	title: "Engine rebuild",
	description: "",
	createdBy: "user-1",
	verified: false,
	attachmentIds: [],
	attachments: [],
	createdAt: CREATED_AT,
	...fields,
});

export const buildVerifiedEntry = fields =>
	buildEntry({
		verified: true,
		createdBy: "user-2",
		proId: "pro-1",
		proName: "Boxer Werk",
		verifiedVehicle: { year: 1973, make: "Porsche", model: "911 T", vin: "" },
		...fields,
	});

export const buildDocument = fields => ({
	id: "document-1",
	vehicleId: "vehicle-1",
	mediaKey: "invoice.pdf",
	mime: "application/pdf",
	sizeBytes: 2048,
	name: "Invoice.pdf",
	uploadedAt: CREATED_AT,
	...fields,
});

export const buildValuation = fields => ({
	id: "valuation-1",
	vehicleId: "vehicle-1",
	date: "2020-01-01",
	amount: "20000",
	currency: "EUR",
	source: "appraisal",
	createdAt: CREATED_AT,
	...fields,
});

export const buildReminder = fields => ({
	id: "reminder-1",
	vehicleId: "vehicle-1",
	title: "Oil change",
	recurrenceBasis: "completion",
	state: "active",
	createdAt: CREATED_AT,
	...fields,
});

export const buildGrant = fields => ({
	id: "grant-1",
	vehicleId: "vehicle-1",
	proId: "pro-1",
	proName: "Boxer Werk",
	scope: "read_write",
	state: "active",
	...fields,
});

export const buildPro = fields => ({
	id: "pro-1",
	businessName: "Boxer Werk",
	about: "",
	address: "Ambachtsweg 10",
	city: "Zeist",
	country: "NL",
	location: { lat: 52.09, lng: 5.23 },
	specializations: ["paint"],
	brands: [],
	services: [],
	ratingAvg: 4.5,
	ratingCount: 2,
	ratingDistribution: [0, 0, 0, 1, 1],
	hasContactDetails: true,
	phone: "+31 (0)30 123 4567",
	isOwn: false,
	isSaved: false,
	...fields,
});

export const buildBusinessProfile = fields =>
	buildPro({
		status: "verified",
		registrationDocumentKey: "registration.pdf",
		submittedAt: CREATED_AT,
		...fields,
	});

export const buildPortfolioItem = fields => ({
	id: "item-1",
	proId: "pro-1",
	kind: "photo",
	mediaKey: "work.jpg",
	caption: "",
	...fields,
});

export const buildReview = fields => ({
	id: "review-1",
	authorId: "user-3",
	authorName: "Femke",
	rating: 5,
	text: "Prachtig werk.",
	createdAt: CREATED_AT,
	...fields,
});

export const buildListing = fields => ({
	...CAR_FIELDS,
	id: "listing-1",
	kind: "car",
	state: "active",
	title: "1973 Porsche 911 T",
	description: "",
	price: "98000",
	currency: "EUR",
	country: "NL",
	partNumber: "",
	fitsModels: [],
	showHistory: false,
	isOwn: false,
	isSaved: false,
	publishedAt: CREATED_AT,
	seller: { id: "user-2", type: "private", name: "Katrin", memberSince: CREATED_AT },
	...fields,
});

export const buildConversation = fields => ({
	id: "conversation-1",
	listing: buildListing(),
	peerId: "user-2",
	peerName: "Katrin",
	lastMessageText: "Still for sale.",
	lastMessageAt: CREATED_AT,
	unreadCount: 0,
	isPeerBlocked: false,
	canSend: true,
	...fields,
});

export const buildMessage = fields => ({
	id: "message-1",
	senderId: "user-1",
	text: "Hello",
	createdAt: CREATED_AT,
	...fields,
});

/** Completes the body of a POST with the fields that the server derives, by collection name. */
export const recordBuilders = {
	vehicles: buildVehicle,
	entries: buildEntry,
	documents: buildDocument,
	valuations: buildValuation,
	reminders: buildReminder,
	grants: buildGrant,
	portfolio: buildPortfolioItem,
	listings: buildListing,
	conversations: buildConversation,
	messages: buildMessage,
};
