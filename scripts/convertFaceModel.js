// Turns MediaPipe's BlazeFace short-range model into assets/face/blazeFace.json, which services/face/ runs.
// Run it again only to change the model: node scripts/convertFaceModel.js
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { ByteBuffer } from 'flatbuffers';

const SOURCE = '@mediapipe/face_detection/face_detection_short_range.tflite';
const TARGET = new URL('../assets/face/blazeFace.json', import.meta.url);

// Field positions and codes from TensorFlow Lite's schema.fbs.
const MODEL = { operatorCodes: 1, subgraphs: 2, buffers: 4 };
const SUBGRAPH = { tensors: 0, inputs: 1, outputs: 2, operators: 3 };
const TENSOR = { shape: 0, type: 1, buffer: 2 };
const OPERATOR = { codeIndex: 0, inputs: 1, outputs: 2, options: 4 };
const WINDOW = { padding: 0, stride: 1, poolSize: 3 };
const FLOAT16 = 1;
const OPERATIONS = {
  0: 'add',
  2: 'concatenate',
  3: 'convolve',
  4: 'convolveDepthwise',
  6: 'dequantize',
  17: 'maxPool',
  19: 'relu',
  22: 'reshape',
  34: 'padChannels',
};

const file = new ByteBuffer(readFileSync(createRequire(import.meta.url).resolve(SOURCE)));

/** A FlatBuffer table, read by field position. An absent field is zero or empty. */
function tableAt(position) {
  const read = (field, absent, reader) => {
    const offset = file.__offset(position, 4 + 2 * field);
    return offset === 0 ? absent : reader(position + offset);
  };
  const list = (field, readItem) =>
    read(field, [], (at) =>
      Array.from({ length: file.__vector_len(at) }, (_, index) => readItem(file.__vector(at) + 4 * index)),
    );
  return {
    byte: (field) => read(field, 0, (at) => file.readInt8(at)),
    integer: (field) => read(field, 0, (at) => file.readInt32(at)),
    table: (field) => read(field, null, (at) => tableAt(file.__indirect(at))),
    integers: (field) => list(field, (at) => file.readInt32(at)),
    tables: (field) => list(field, (at) => tableAt(file.__indirect(at))),
    bytes: (field) =>
      read(field, null, (at) =>
        file.bytes().subarray(file.__vector(at), file.__vector(at) + file.__vector_len(at)),
      ),
  };
}

const model = tableAt(file.__indirect(0));
const operationCodes = model.tables(MODEL.operatorCodes).map((code) => code.byte(0));
const buffers = model.tables(MODEL.buffers);
const [graph] = model.tables(MODEL.subgraphs);
const tensors = graph.tables(SUBGRAPH.tensors);
const shapeOf = (id) => tensors[id].integers(TENSOR.shape);

const operators = graph.tables(SUBGRAPH.operators).map((operator) => {
  const code = operationCodes[operator.integer(OPERATOR.codeIndex)];
  if (!OPERATIONS[code]) throw new Error(`The model uses operation ${code}, which the app cannot run.`);
  return {
    operation: OPERATIONS[code],
    inputs: operator.integers(OPERATOR.inputs),
    output: operator.integers(OPERATOR.outputs)[0],
    options: operator.table(OPERATOR.options),
  };
});

/** The half-precision bytes behind a weight tensor, which the graph reaches through a dequantize step. */
function weightBytes(id) {
  const stored = tensors[operators.find(({ output }) => output === id).inputs[0]];
  if (stored.byte(TENSOR.type) !== FLOAT16) throw new Error(`Tensor ${id} is not half precision.`);
  return Buffer.from(buffers[stored.integer(TENSOR.buffer)].bytes(0));
}

/** TensorFlow Lite puts a filter's output channel first; TensorFlow.js wants it last. */
function moveOutputChannelLast(bytes, outputChannels) {
  const moved = Buffer.alloc(bytes.length);
  const count = bytes.length / 2;
  const perChannel = count / outputChannels;
  for (let from = 0; from < count; from += 1) {
    const to = (from % perChannel) * outputChannels + Math.floor(from / perChannel);
    bytes.copy(moved, 2 * to, 2 * from, 2 * from + 2);
  }
  return moved;
}

function describeWindow(options) {
  return {
    padding: options.byte(WINDOW.padding) === 0 ? 'same' : 'valid',
    stride: options.integer(WINDOW.stride),
  };
}

function describeConvolution({ inputs: [source, filter, bias], options }) {
  const [outputChannels, ...window] = shapeOf(filter);
  return {
    inputs: [source],
    ...describeWindow(options),
    filterShape: [...window, outputChannels],
    filter: moveOutputChannelLast(weightBytes(filter), outputChannels).toString('base64'),
    bias: weightBytes(bias).toString('base64'),
  };
}

const DESCRIBE = {
  convolve: describeConvolution,
  convolveDepthwise: describeConvolution,
  maxPool: ({ options }) => ({ ...describeWindow(options), size: options.integer(WINDOW.poolSize) }),
  padChannels: ({ inputs: [source], output }) => ({
    inputs: [source],
    channels: shapeOf(output)[3] - shapeOf(source)[3],
  }),
  reshape: ({ inputs: [source], output }) => ({ inputs: [source], shape: shapeOf(output) }),
  concatenate: ({ options }) => ({ axis: options.integer(0) }),
};

const layers = operators
  .filter(({ operation }) => operation !== 'dequantize')
  .map((operator) => {
    const { operation, inputs, output } = operator;
    return { operation, inputs, output, ...DESCRIBE[operation]?.(operator) };
  });

const [input] = graph.integers(SUBGRAPH.inputs);
const outputs = graph.integers(SUBGRAPH.outputs);
writeFileSync(TARGET, `${JSON.stringify({ input, inputShape: shapeOf(input), outputs, layers })}\n`);
console.log(`Wrote ${layers.length} layers to ${TARGET.pathname}`);
