/** The only way to the analyzer, so that TensorFlow.js and the model load on the face screen alone. */
export const loadAnalyzer = () => import('./analyzer');
