export const photos = {
  pick: (limit) =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: limit > 1,
      });
      input.oncancel = () => resolve([]);
      input.onchange = () =>
        resolve(
          [...input.files]
            .slice(0, limit)
            .map((file) => ({ file, uri: URL.createObjectURL(file), fileSize: file.size })),
        );
      input.click();
    }),
  toFormPart: async ({ file }) => file,
};
