import { useCatalog } from "../../hooks/useCatalog";
import { Badge } from "../Badge";
import { Row } from "../Layout";

/** The specializations and brands of a PRO. */
export const ExpertiseBadges = ({ pro }) => (
	<Row wrap gap={6}>
		{useCatalog("specializations")
			.listLabels(pro.specializations)
			.map(label => (
				<Badge key={label} tone="primary" label={label} />
			))}
		{useCatalog("brands")
			.listLabels(pro.brands)
			.map(label => (
				<Badge key={label} label={label} />
			))}
	</Row>
);
