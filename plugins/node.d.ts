// Config plugins run in Node during `expo prebuild`.
/// <reference types="node" />
