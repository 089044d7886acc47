import { NoResultsState } from "../../components/EmptyState";
import { ListingCard } from "../../components/market/ListingCard";
import { QueryList } from "../../components/QueryList";
import { Screen } from "../../components/Screen";
import { PhotoCardSkeleton } from "../../components/Skeleton";
import { useListingSearch } from "../../hooks/useListings";

export const SellerListingsScreen = ({ route }) => (
	<Screen title={route.params.businessName}>
		<QueryList
			query={useListingSearch({ proId: route.params.proId })}
			renderItem={listing => <ListingCard listing={listing} />}
			skeleton={<PhotoCardSkeleton />}
			emptyState={<NoResultsState />}
		/>
	</Screen>
);
