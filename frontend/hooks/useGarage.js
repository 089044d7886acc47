import { useQuery } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { useConfirmedAction } from "./useConfirm";
import { useRecordId } from "./useRecordId";
import { useSession, useUserScope } from "../context/SessionContext";
import { getVehicleScope } from "../services/garage/collections";

/**
 * Reads `resource` from the offline garage, with queued writes applied. `refetch` syncs with the server.
 *
 * @param {"vehicles" | "entries" | "documents" | "valuations" | "reminders"} resource
 * @param {import("../services/garage/collections").VehicleScope} [vehicleScope]
 */
export const useGarageRecords = (
	resource,
	{ vehicleId, isClient = false } = {},
	{ enabled = true, select } = {},
) => {
	const { user, scope } = useSession();
	const { data, error, refetch } = useQuery({
		queryKey: ["garage", resource, { vehicleId, isClient }, scope.id],
		queryFn: () => scope.garage.readResource(resource, { vehicleId, isClient }),
		enabled: enabled && Boolean(user),
		networkMode: "always",
		retry: false,
		gcTime: 0,
		select,
	});
	return { data, error, refetch: () => scope.garage.syncGarage().finally(refetch) };
};

/** `data` is null when the vehicle was deleted, or the PRO's access to it has ended. */
export const useVehicle = ({ vehicleId, isClient }) =>
	useGarageRecords(
		"vehicles",
		{ isClient },
		{ select: vehicles => vehicles.find(({ id }) => id === vehicleId) ?? null },
	);

export const useGarage = () => useUserScope().garage;

/** @returns {import("../services/writeQueue/operation").Operation[]} */
export const useQueuedOperations = () =>
	useStore(useGarage().queueStore, state => state.operations);

/** Returns a function that saves a form's write to `record`, or to a new record of `vehicle`. */
export const useSaveRecord = (resource, vehicle, record) => {
	const garage = useGarage();
	const recordId = useRecordId(record);
	return (label, write) =>
		garage.saveRecord(
			{ resource, ...getVehicleScope(vehicle), recordId, label },
			{ previous: record, ...write },
		);
};

/** Returns an action that deletes a record of `vehicle` after a confirmation. */
export const useDeleteRecord = (
	resource,
	vehicle,
	{ recordId, label, message, onDeleted },
) => {
	const { t } = useTranslation();
	const garage = useGarage();
	return useConfirmedAction(
		{ title: t("common.deleteTitle", { name: label }), message },
		async () => {
			await garage.deleteRecord({
				resource,
				...getVehicleScope(vehicle),
				recordId,
				label,
			});
			onDeleted?.();
		},
	);
};
