/** The reply of `GET /config`: the server's settings that the app needs. */
export interface ClientConfig {
  map_style_url: null | string;
  mapbox_token: null | string;
}
