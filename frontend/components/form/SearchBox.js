import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { LIMITS } from "../../constants";
import { useTheme } from "../../context/ThemeContext";
import { Icon } from "../Icon";
import { Touchable } from "../Touchable";
import { Input } from "./Input";

const SEARCH_DELAY_MS = 250;

/** Calls `onSearch` with the trimmed text once typing pauses. Remount it to clear the text. */
export const SearchBox = ({ label, initialText = "", flex, onSearch, onFocus }) => {
	const { t } = useTranslation();
	const { colors } = useTheme();
	const [text, setText] = useState(initialText);
	const [hasTyped, setHasTyped] = useState(false);
	const submitSearch = useEffectEvent(onSearch);

	useEffect(() => {
		if (!hasTyped) return undefined;
		const timer = setTimeout(() => submitSearch(text.trim()), SEARCH_DELAY_MS);
		return () => clearTimeout(timer);
	}, [text, hasTyped]);

	const changeText = newText => {
		setText(newText);
		setHasTyped(true);
	};

	const clearButton = (
		<Touchable aria-label={t("common.clear")} hitSlop={12} onPress={() => changeText("")}>
			<Icon name="close-circle" />
		</Touchable>
	);

	return (
		<Input
			label={label}
			placeholder={label}
			icon="search"
			value={text}
			onChangeText={changeText}
			onFocus={onFocus}
			maxLength={LIMITS.nameLength}
			autoCorrect={false}
			enterKeyHint="search"
			suffix={text ? clearButton : null}
			boxStyle={{ flex, backgroundColor: colors.surface }}
		/>
	);
};
