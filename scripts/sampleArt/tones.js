/** Each tone runs from the backdrop's `wash` to the `ink` of the lettering. */
export const TONES = {
  rose: { wash: '#f9ecea', soft: '#f1d5d2', body: '#e5b3b1', deep: '#b87c7e', ink: '#6b3f42' },
  apricot: { wash: '#fcf0e6', soft: '#f7dcc5', body: '#f0bd96', deep: '#cf8a5b', ink: '#70432a' },
  honey: { wash: '#fbf4e3', soft: '#f4e4ba', body: '#ebcf8b', deep: '#c39d4c', ink: '#665022' },
  oat: { wash: '#f7f1ea', soft: '#ebdfd0', body: '#dcc8b0', deep: '#ab9072', ink: '#5a4835' },
  clay: { wash: '#f8ece6', soft: '#edd2c6', body: '#d9a38f', deep: '#ad705b', ink: '#5f3528' },
  sage: { wash: '#f0f3eb', soft: '#dae3d2', body: '#b7c8ad', deep: '#7f9877', ink: '#3b4f38' },
  mist: { wash: '#eef3f5', soft: '#d6e3e9', body: '#b2cad6', deep: '#7699ab', ink: '#35505e' },
  lilac: { wash: '#f4eff6', soft: '#e3d8e9', body: '#c9b7d5', deep: '#957fa6', ink: '#4e3d5c' },
};

export const CREAM = '#fffcf8';
