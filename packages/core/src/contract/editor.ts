export const editorEndpoints = {};
