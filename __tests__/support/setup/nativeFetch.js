// Gives tests the phone's own networking code, with node:http in place of its native half.

const { Buffer } = require('node:buffer');
const http = require('node:http');
const { buffer: readBuffer } = require('node:stream/consumers');

const { SharedObject, modules } = globalThis.expo;

// expo/fetch reads these through `super`, so they must be getters.
class NativeResponse extends SharedObject {
  get status() {
    return this.message.statusCode;
  }

  get _rawHeaders() {
    return Object.entries(this.message.headers);
  }

  async text() {
    return this.content.toString();
  }

  async arrayBuffer() {
    return Uint8Array.from(this.content).buffer;
  }

  async startStreaming() {
    return Uint8Array.from(this.content);
  }
}

class NativeRequest extends SharedObject {
  constructor(response) {
    super();
    this.response = response;
  }

  async start(url, { method, headers }, body) {
    this.response.message = await new Promise((resolve, reject) => {
      // Without an agent the socket closes with the response, and no handle outlives a test.
      const options = { method, headers: Object.fromEntries(headers), agent: false };
      this.request = http.request(url, options, resolve).on('error', reject);
      if (body) this.request.setHeader('Content-Length', body.length).write(Buffer.from(body));
      this.request.end();
    });
    this.response.content = await readBuffer(this.response.message);
  }

  cancel() {
    this.request?.destroy(new Error('The request was canceled'));
  }
}

modules.ExpoFetchModule = { NativeRequest, NativeResponse };

// Jest leaves Node's versions of these in place, which accept more than the phone's do.
const { Headers, Request, Response } = require('whatwg-fetch');
const { default: FormData } = require('react-native/Libraries/Network/FormData');

jest.requireActual('expo/src/winter/FormData').installFormDataPatch(FormData);
Object.assign(globalThis, { FormData, Headers, Request, Response });
