// The program that `decodeApart` starts: an image on standard input, and on standard output the image to store, if any.
import { buffer } from 'node:stream/consumers';
import { decodeImage } from './decode';

process.stdout.write((await decodeImage(await buffer(process.stdin), Number(process.argv[2]))) ?? '');
