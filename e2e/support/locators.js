export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const field = (page, label) => page.getByLabel(label, { exact: true });
