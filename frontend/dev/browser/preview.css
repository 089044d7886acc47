/* A desktop window shows the app at a phone's width. The transform also confines dialogs. */
html {
	max-width: 430px;
	margin: auto;
	background: #2b3345;
}

body {
	transform: translateZ(0);
}

/* The closest desktop fonts to the phones' system fonts. Icons set their own family. */
[dir]:not([style*="Ionicons"]),
input,
textarea {
	font-family: -apple-system, Inter, Roboto, system-ui, sans-serif !important;
}

/* A field's box already shows focus. */
input:focus,
textarea:focus {
	outline: none;
}

textarea {
	field-sizing: content;
}

* {
	scrollbar-width: none;
}

.notification {
	position: fixed;
	inset: 8px 70px auto;
	padding: 12px 16px;
	border-radius: 18px;
	font: 600 14px/1.4 system-ui;
	color: #f5f3ee;
	background: #16213a;
	cursor: pointer;
}
