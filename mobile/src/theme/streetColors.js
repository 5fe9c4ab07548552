export const streetColors = {
  dark: { minor: '#2B3A52', main: '#41516E', highway: '#5A5C9B' },
  light: { minor: '#CBD5E1', main: '#A9B7CB', highway: '#B9A8EE' },
};
