import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { buildLocale } from "../services/deviceLocale";
import { createFormatter } from "../utils/format";

export const useFormatter = () => {
	const { language } = useTranslation().i18n;
	return useMemo(() => createFormatter(buildLocale(language)), [language]);
};
