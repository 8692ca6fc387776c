import axios from 'axios';

/** The one client for the app's own backend. */
export const backend = axios.create({headers: {Accept: 'application/json'}});
