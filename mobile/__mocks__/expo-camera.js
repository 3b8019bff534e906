const { randomUUID } = require('node:crypto');
const React = require('react');
const { View } = require('react-native');
const { jpegOfScene, plain } = require('../../testing/evidence/scenes');

const GREY = jpegOfScene(8, 6, plain(128));

/** Each picture is a different JPEG, in a data address as a browser gives it. */
const takePictureAsync = async () => {
  const image = Buffer.concat([GREY, Buffer.from(randomUUID())]);
  return { uri: `data:image/jpeg;base64,${image.toString('base64')}` };
};

class CameraView extends React.Component {
  takePictureAsync(options) {
    return takePictureAsync(options);
  }

  componentDidMount() {
    this.props.onCameraReady();
  }

  render() {
    return React.createElement(View, this.props);
  }
}

module.exports = { CameraView };
