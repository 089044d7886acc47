import { Modal, Pressable, StyleSheet, Text, View } from "react-native";
import { createStore, useStore } from "zustand";

import { lightPalette as colors } from "../../theme/colors";
import { radii, typography } from "../../theme/metrics";

const dialogStore = createStore(() => ({ dialog: null }));

/** Shows `choices`, each `{label, value, color}`, and resolves with the chosen value. */
export const showDialog = dialog =>
	new Promise(resolve => dialogStore.setState({ dialog: { ...dialog, resolve } }));

export const DialogHost = () => {
	const dialog = useStore(dialogStore, state => state.dialog);
	if (!dialog) return null;

	const closeDialog = value => {
		dialogStore.setState({ dialog: null });
		dialog.resolve(value);
	};

	return (
		<Modal transparent onRequestClose={() => closeDialog(null)}>
			<View style={styles.backdrop}>
				<View role="alertdialog" style={styles.dialog}>
					<View style={styles.header}>
						<Text style={[typography.heading, styles.text]}>{dialog.title}</Text>
						{dialog.message ? (
							<Text style={[typography.caption, styles.text]}>{dialog.message}</Text>
						) : null}
					</View>
					{dialog.choices.map(({ label, value, color = "primaryText" }) => (
						<Pressable
							key={label}
							role="button"
							style={styles.choice}
							onPress={() => closeDialog(value)}
						>
							<Text style={[typography.label, styles.text, { color: colors[color] }]}>
								{label}
							</Text>
						</Pressable>
					))}
				</View>
			</View>
		</Modal>
	);
};

const styles = StyleSheet.create({
	backdrop: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		backgroundColor: colors.photoScrim,
	},
	dialog: { width: 290, borderRadius: radii.card, backgroundColor: colors.surface },
	header: { padding: 20, gap: 6 },
	text: { color: colors.text, textAlign: "center" },
	choice: { padding: 13, borderTopWidth: 1, borderColor: colors.outline },
});
