// Stands in for expo-camera. The test says when the camera is ready, by an event on the preview.
import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { cachedImage } from './manipulator';

export const Camera = { requestCameraPermissionsAsync: jest.fn() };

export function CameraView({ ref, ...props }: { ref: Ref<object> }): ReactElement {
  useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: cachedImage() }) }));
  return <View testID="preview" {...props} />;
}
