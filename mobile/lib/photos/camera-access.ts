import { Camera } from 'expo-camera';
import { denialOf, type Denial } from '../permission';

/** Null when the camera may be used. */
export async function askForCamera(): Promise<Denial | null> {
  return denialOf(await Camera.requestCameraPermissionsAsync());
}
