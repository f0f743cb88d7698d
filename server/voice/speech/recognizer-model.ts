import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { modelFile } from './model-files';

async function modelInFolder(folder: string): Promise<object> {
  const names = await readdir(folder).catch(() => {
    throw new Error('the folder in SPEECH_MODEL cannot be read');
  });
  const has = (pattern: RegExp): boolean => names.some((name) => pattern.test(name));
  function file(pattern: RegExp, what: string): string {
    const name = names.find((candidate) => pattern.test(candidate));
    if (!name) throw new Error(`the folder in SPEECH_MODEL has no ${what}`);
    return join(folder, name);
  }
  const part = (prefix: string): string => file(new RegExp(`^${prefix}.*\\.(onnx|ort)$`), `${prefix} model`);

  const tokens = file(/^tokens\.txt$/, 'tokens.txt');
  const encoder = part('encode');
  if (has(/^joiner/)) {
    return {
      tokens,
      modelType: 'nemo_transducer',
      transducer: { encoder, decoder: part('decoder'), joiner: part('joiner') },
    };
  }
  if (has(/^preprocess/)) {
    const decoders = { uncachedDecoder: part('uncached_decode'), cachedDecoder: part('cached_decode') };
    return { tokens, moonshine: { preprocessor: part('preprocess'), encoder, ...decoders } };
  }
  return { tokens, moonshine: { encoder, mergedDecoder: part('decoder_model_merged') } };
}

/** sherpa-onnx's model configuration, for the operator's folder or else the small model. */
export async function recognizerModel(folder: string | undefined): Promise<object> {
  if (folder) return modelInFolder(folder);
  return {
    tokens: await modelFile('tokens.txt'),
    moonshine: {
      encoder: await modelFile('encoder_model.onnx'),
      mergedDecoder: await modelFile('decoder_model_merged.onnx'),
    },
  };
}
