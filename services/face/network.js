import { decodeHalfFloats } from './halfFloats.js';
import { tf } from './tensorflow.js';

/** The CPU backend's broadcasting add allocates for every element, so the bias is repeated to full size first. */
function addBias(tensor, bias) {
  if (bias.every((value) => value === 0)) return tensor;
  const repeated = new Float32Array(tensor.size);
  for (let offset = 0; offset < repeated.length; offset += bias.length) repeated.set(bias, offset);
  return tf.add(tensor, tf.tensor(repeated, tensor.shape));
}

const convolveWith =
  (convolve) =>
  ([source], { filter, filterShape, bias, stride, padding }) =>
    addBias(convolve(source, tf.tensor(filter, filterShape), stride, padding), bias);

const OPERATIONS = {
  convolve: convolveWith(tf.conv2d),
  convolveDepthwise: convolveWith(tf.depthwiseConv2d),
  add: ([first, second]) => tf.add(first, second),
  relu: ([source]) => tf.relu(source),
  maxPool: ([source], { size, stride, padding }) => tf.maxPool(source, size, stride, padding),
  // Joining zeros copies whole rows, where tf.pad allocates for every element.
  padChannels: ([source], { channels }) =>
    tf.concat([source, tf.zeros([...source.shape.slice(0, 3), channels])], 3),
  reshape: ([source], { shape }) => tf.reshape(source, shape),
  concatenate: (sources, { axis }) => tf.concat(sources, axis),
};

const LONGEST_TURN_MS = 30;
const nextTurn = () => new Promise((resolve) => setTimeout(resolve, 0));

function unpackWeights(layer) {
  if (!layer.filter) return layer;
  return { ...layer, filter: decodeHalfFloats(layer.filter), bias: decodeHalfFloats(layer.bias) };
}

/**
 * Prepares a layer list written by scripts/convertFaceModel.js. The returned function takes the input's
 * values and resolves to one Float32Array for each output. It shares the thread with the screen, so it
 * pauses between layers, and it rejects there once `signal` is aborted.
 */
export function createNetwork(model) {
  const layers = model.layers.map(unpackWeights);

  return async function run(values, { signal } = {}) {
    await tf.ready();
    const tensors = new Map([[model.input, tf.tensor(values, model.inputShape)]]);
    try {
      let turnStartedAt = Date.now();
      for (const layer of layers) {
        if (Date.now() - turnStartedAt > LONGEST_TURN_MS) {
          await nextTurn();
          turnStartedAt = Date.now();
        }
        if (signal?.aborted) throw new Error('The analysis was cancelled.');
        const sources = layer.inputs.map((id) => tensors.get(id));
        tensors.set(
          layer.output,
          tf.tidy(() => OPERATIONS[layer.operation](sources, layer)),
        );
      }
      return model.outputs.map((id) => tensors.get(id).dataSync());
    } finally {
      // The backend keeps every tensor until told otherwise, and these hold the face.
      tf.dispose([...tensors.values()]);
    }
  };
}
