/** Creates the lock that lets only one of the metronome, a sequence and the microphone run at a time. */
export function createAudioFocus() {
  let notifyOwner = null;

  /** Makes the current owner stop. */
  function revokeFocus() {
    const onFocusLoss = notifyOwner;
    notifyOwner = null;
    onFocusLoss?.();
  }

  return {
    revokeFocus,

    /** Makes the current owner stop, and returns the function that releases the focus again. */
    acquireFocus(onFocusLoss) {
      revokeFocus();
      notifyOwner = onFocusLoss;
      return () => {
        if (notifyOwner === onFocusLoss) notifyOwner = null;
      };
    },
  };
}
