import * as tf from '@tensorflow/tfjs-core';
import '@tensorflow/tfjs-backend-cpu';

// TensorFlow.js registers a platform by itself only beside a DOM or inside Node. Hermes is neither, and
// without one the first tensor throws. Arithmetic needs just these two members of the interface.
if (!tf.env().platform) {
  tf.setPlatform('react-native', {
    now: () => Date.now(),
    isTypedArray: (value) => ArrayBuffer.isView(value),
  });
}

export { tf };
