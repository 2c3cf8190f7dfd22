export const scanner = {
  torchOn: 'Turn the torch on',
  torchOff: 'Turn the torch off',
  undetermined: {
    title: 'Scan with your camera',
    message: 'Awning uses the camera only to read codes. It takes no photos.',
    action: 'Continue',
  },
  denied: {
    title: 'No camera permission',
    message: 'Awning uses the camera only to read codes. Allow it in Settings to scan.',
    action: 'Open settings',
  },
  failed: {
    title: "The camera didn't start",
    message: 'Close any other app that is using it, then retry.',
    action: 'Retry',
  },
};
