// App-wide sheets that are opened by a function call. DialogHost renders them.
import { observable } from "@legendapp/state";

export const isDialogVisible$ = observable(false);

let dialogRequest = null;

export const getDialogRequest = () => dialogRequest;

function openDialog(request) {
  return new Promise((resolve) => {
    dialogRequest = { ...request, resolve };
    isDialogVisible$.set(true);
  });
}

export const closeDialog = () => isDialogVisible$.set(false);

/**
 * Resolves to whether the user confirmed. `message` names the consequence.
 *
 * @param {{title: string, message: string, confirmLabel: string, isDestructive?: boolean}} options
 */
export const requestConfirmation = async (options) => Boolean(await openDialog(options));

/**
 * Shows a menu and runs the chosen item's `onPress` once the sheet has closed. Falsy items are skipped.
 *
 * @param {{title: string, items: {label: string, icon?: string, tone?: string, isSelected?: boolean,
 *   onPress: Function}[]}} options
 */
export async function showMenu({ title, items }) {
  const chosenItem = await openDialog({ title, items: items.filter(Boolean) });
  return chosenItem?.onPress();
}
