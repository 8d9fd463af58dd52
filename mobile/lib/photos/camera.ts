import { Camera, type CameraView } from 'expo-camera';
import { denialOf, type Denial } from '../device/permission';

const FIRST_FRAME = { tries: 20, pauseMs: 100 };

/** Null when the camera may be used. */
export async function askForCamera(): Promise<Denial | null> {
  return denialOf(await Camera.requestCameraPermissionsAsync());
}

/** Takes a picture and gives its URI. A browser calls its camera ready a moment before the first frame. */
export async function capture(camera: CameraView, triesLeft = FIRST_FRAME.tries): Promise<string> {
  try {
    return (await camera.takePictureAsync()).uri;
  } catch (error) {
    const tooEarly = error instanceof Error && 'code' in error && error.code === 'ERR_CAMERA_NOT_READY';
    if (!tooEarly || triesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, FIRST_FRAME.pauseMs));
    return capture(camera, triesLeft - 1);
  }
}
