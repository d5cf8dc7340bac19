import axios, { type AxiosInstance } from 'axios';
// The React Native presets resolve `axios` to its browser build, which has no working adapter here.
import nodeAxios from 'axios/dist/node/axios.cjs';

export function createNodeHttp(): AxiosInstance {
  return axios.create({ adapter: nodeAxios.getAdapter('http'), proxy: false });
}
