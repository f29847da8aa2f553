export function echoInput([output]) {
  return { output };
}

export function blockThread() {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
}

export function exhaustHeap() {
  const arrays = [];
  for (;;) {
    arrays.push(Array(1000).fill(arrays.length));
  }
}
