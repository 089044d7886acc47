import { printToFileAsync } from "expo-print";

import { printer } from "./printer";

jest.mock("expo-print");

it("prints on A4 instead of the default US Letter", async () => {
	printToFileAsync.mockResolvedValue({ uri: "file:///report.pdf", numberOfPages: 1 });

	expect(await printer.createPdf("<p>")).toBe("file:///report.pdf");
	expect(printToFileAsync).toHaveBeenCalledWith(
		expect.objectContaining({ html: "<p>", width: 595, height: 842 }),
	);
});

it("rejects when printing fails", async () => {
	printToFileAsync.mockRejectedValue(new Error("Printing did not complete"));

	await expect(printer.createPdf("<p>")).rejects.toThrow("did not complete");
});
