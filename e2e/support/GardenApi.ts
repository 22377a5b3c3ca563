import type { APIRequestContext } from '@playwright/test';
import { createImage, createImageWithScore } from './images';

/** Arranges and inspects a user's data through the HTTP API. */
export class GardenApi {
  constructor(
    private readonly request: APIRequestContext,
    readonly token: string,
  ) {}

  static async signIn(request: APIRequestContext, email: string) {
    const response = await request.post('/auth/session', { data: { email } });
    return new GardenApi(request, (await response.json()).token);
  }

  async sendRequest(method: string, path: string, options = {}) {
    const headers = { Authorization: `Bearer ${this.token}` };
    const response = await this.request.fetch(path, {
      method,
      headers,
      failOnStatusCode: true,
      ...options,
    });
    return response.status() === 204 ? undefined : response.json();
  }

  async listItems(path: string) {
    return (await this.sendRequest('GET', path)).items;
  }

  createZone(fields = {}) {
    return this.sendRequest('POST', '/zones', {
      data: { name: 'Backyard', type: 'backyard', ...fields },
    });
  }

  async uploadPhoto(zone, takenAt = new Date().toISOString(), image = createImage()) {
    const file = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await image };
    return this.sendRequest('POST', '/photos', { multipart: { zoneId: zone.id, takenAt, file } });
  }

  async uploadPhotos(zone, captureTimes: string[]) {
    for (const takenAt of captureTimes) await this.uploadPhoto(zone, takenAt);
  }

  createPlant(zone, fields = {}) {
    return this.sendRequest('POST', '/plants', {
      data: { zoneId: zone.id, speciesId: 'solanum-lycopersicum', ...fields },
    });
  }

  async recordScore(plant, score: number) {
    const photo = await this.uploadPhoto(
      { id: plant.zoneId },
      undefined,
      createImageWithScore(score),
    );
    await this.sendRequest('PUT', `/plants/${plant.id}/photos/${photo.id}`, {
      data: { box: { x: 0, y: 0, width: 1, height: 1 } },
    });
    await this.sendRequest('POST', '/scores', { data: { plantId: plant.id, photoId: photo.id } });
  }
}
