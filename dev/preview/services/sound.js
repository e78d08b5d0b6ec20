function loadSounds(names) {
  const audioContext = new AudioContext();

  async function fetchBuffer(name) {
    try {
      const response = await fetch(`/sounds/${name}.wav`);
      return await audioContext.decodeAudioData(await response.arrayBuffer());
    } catch (error) {
      // A phone bundles the files, but the preview cannot fetch them while offline.
      console.warn(`Sound "${name}" failed to load: ${error.message}`);
      return null;
    }
  }

  const bufferPromises = new Map(names.map(name => [name, fetchBuffer(name)]));

  async function play(name) {
    const buffer = await bufferPromises.get(name);
    if (!buffer || audioContext.state === 'closed') {
      return;
    }
    const source = new AudioBufferSourceNode(audioContext, { buffer });
    source.connect(audioContext.destination);
    source.start();
    // Browser tests cannot hear, so they listen for this event.
    window.dispatchEvent(new CustomEvent('soundplay', { detail: name }));
  }

  return { play, release: () => audioContext.close() };
}

export function createSoundService() {
  return { loadSounds };
}
