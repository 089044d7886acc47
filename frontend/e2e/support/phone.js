/** Returns functions that operate the app in `page` as a user does. Screens below the top one are hidden. */
export const createPhone = page => {
	const findButton = name => page.getByRole("button", { name, exact: true }).last();
	const findText = text => page.getByText(text).filter({ visible: true }).first();
	const findField = label =>
		page.getByRole("textbox", { name: label, exact: true }).last();
	const tap = name => findButton(name).click();

	return {
		page,
		findButton,
		findText,
		findField,
		tap,
		tapCard: text => page.getByRole("button").filter({ hasText: text }).first().click(),
		openTab: name => page.getByRole("tab", { name, exact: true }).click(),
		confirmAlert: name =>
			page.getByRole("alertdialog").getByRole("button", { name }).click(),
		chooseOption: name =>
			page
				.getByRole("radio", { name, exact: true })
				.or(page.getByRole("checkbox", { name, exact: true }))
				.last()
				.click(),
		setOffline: isOffline => page.context().setOffline(isOffline),

		fillFields: async textsByLabel => {
			for (const [label, text] of Object.entries(textsByLabel))
				await findField(label).fill(text);
		},

		pickFile: async (sourceLabel, file) => {
			const chooser = page.waitForEvent("filechooser");
			await tap(sourceLabel);
			await (await chooser).setFiles(file);
		},
	};
};
