export const importing = { title: 'Import', chooseFiles: 'Choose files' } as const;
