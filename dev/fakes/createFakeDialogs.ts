import type { DialogRequest, Dialogs } from '@/platform/system';

export type FakeDialogs = Dialogs & {
  /** Returns the topmost dialog, or null when none is open. */
  getOpenDialog(): DialogRequest<string> | null;
  pressButton(label: string): void;
};

type OpenDialog = { request: DialogRequest<string>; pressButton(label: string): void };

export function createFakeDialogs(): FakeDialogs {
  const openDialogs: OpenDialog[] = [];

  return {
    getOpenDialog: () => openDialogs.at(-1)?.request ?? null,
    pressButton(label) {
      const dialog = openDialogs.pop();
      if (!dialog) throw new Error(`cannot press "${label}": no dialog is open`);
      dialog.pressButton(label);
    },
    showDialog: (request) =>
      new Promise((resolve) => {
        function pressButton(label: string): void {
          const button = request.buttons.find((candidate) => candidate.label === label);
          if (!button) throw new Error(`dialog "${request.title}" has no button "${label}"`);
          resolve(button.value);
        }
        openDialogs.push({ request, pressButton });
      }),
  };
}
