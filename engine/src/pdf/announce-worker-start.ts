// Tells the document that the worker no longer needs the main thread. pdf.js ignores the message.
self.postMessage({});
