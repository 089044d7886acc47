import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { Pager } from "./Pager";

it("reports the index of the selected page", () => {
	const onIndexChange = jest.fn();
	render(
		<Pager
			pageKeys={["front", "rear"]}
			renderPage={pageKey => <Text>{pageKey}</Text>}
			onIndexChange={onIndexChange}
		/>,
	);

	fireEvent(screen.getByText("rear"), "pageSelected", { nativeEvent: { position: 1 } });

	expect(onIndexChange).toHaveBeenCalledWith(1);
});
