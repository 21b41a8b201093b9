import {
  type BeforeApplicationShutdown,
  HttpStatus,
  Inject,
  Injectable,
  Logger,
} from '@nestjs/common';
import { SCAN_TIMEOUT_MS, type StartedScan } from '@sorrel/domain';
import { CONFIG, type Config } from '../config/config.ts';
import { ApiException } from '../http/apiException.ts';
import { RateLimitsService } from '../rateLimits/rateLimits.service.ts';
import { GroundingService } from './grounding/grounding.service.ts';
import {
  MEAL_RECOGNIZER,
  type MealRecognizer,
  type RecognitionRequest,
} from './mealRecognizer.ts';
import { reencodePhoto, validatePhoto } from './reencodePhoto.ts';
import type { ScanResult } from './scans.repository.ts';
import { ScansService } from './scans.service.ts';

type Recognition = { controller: AbortController; completion: Promise<void> };

/** Also bounds the scans that no quota counts: Premium, failed and canceled ones. */
const SCAN_LIMIT = { name: 'photo_scans', maxPerHour: 120 };
/** A scan behind a longer queue would time out before it reached the inference server. */
const MAX_SCANS_PER_INFERENCE_SLOT = 8;

/** Runs this instance's scans. A photo exists only in the memory of its running scan. */
@Injectable()
export class RecognitionService implements BeforeApplicationShutdown {
  private readonly logger = new Logger(RecognitionService.name);
  private readonly recognitionsByScanId = new Map<string, Recognition>();
  private uploadCount = 0;

  constructor(
    @Inject(MEAL_RECOGNIZER) private readonly mealRecognizer: MealRecognizer,
    @Inject(CONFIG) private readonly config: Config,
    private readonly scansService: ScansService,
    private readonly groundingService: GroundingService,
    private readonly rateLimitsService: RateLimitsService,
  ) {}

  /** Resolves once the photo is decoded. Recognition continues in the background. */
  async startScan(
    userId: string,
    image: Buffer,
    hint: string,
  ): Promise<StartedScan> {
    await this.rateLimitsService.enforceLimit(SCAN_LIMIT, userId);
    await validatePhoto(image);
    const scanId = await this.scansService.createScan(userId);
    this.uploadCount += 1;
    try {
      this.assertCapacity();
      const jpeg = await reencodePhoto(image);
      await this.scansService.markRecognizing(scanId);
      this.startRecognition(userId, scanId, jpeg, hint);
      return { id: scanId };
    } catch (error) {
      await this.scansService.deleteScan(userId, scanId);
      throw error;
    } finally {
      this.uploadCount -= 1;
    }
  }

  /** A recognition on another instance runs to its end, and its result is discarded. */
  async cancelScan(userId: string, scanId: string): Promise<void> {
    await this.scansService.deleteScan(userId, scanId);
    this.recognitionsByScanId.get(scanId)?.controller.abort();
  }

  async beforeApplicationShutdown(): Promise<void> {
    const recognitions = [...this.recognitionsByScanId.values()];
    recognitions.forEach(({ controller }) => controller.abort());
    await Promise.all(recognitions.map(({ completion }) => completion));
  }

  private assertCapacity(): void {
    const maxScanCount =
      this.config.INFERENCE_CONCURRENCY * MAX_SCANS_PER_INFERENCE_SLOT;
    if (this.uploadCount + this.recognitionsByScanId.size > maxScanCount) {
      throw new ApiException(
        HttpStatus.SERVICE_UNAVAILABLE,
        'recognition_busy',
        `this instance is running its maximum of ${maxScanCount} scans`,
      );
    }
  }

  private startRecognition(
    userId: string,
    scanId: string,
    jpeg: Buffer,
    hint: string,
  ): void {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), SCAN_TIMEOUT_MS);
    const completion = this.recognizePhoto({
      jpeg,
      hint,
      signal: controller.signal,
    })
      .then(result => this.scansService.finishScan(userId, scanId, result))
      .catch(error =>
        this.logger.error(
          `result of scan ${scanId} was not stored: ${String(error)}`,
        ),
      )
      .finally(() => {
        clearTimeout(timer);
        this.recognitionsByScanId.delete(scanId);
      });
    this.recognitionsByScanId.set(scanId, { controller, completion });
  }

  private async recognizePhoto(
    request: RecognitionRequest,
  ): Promise<ScanResult> {
    try {
      const recognizedItems = await this.mealRecognizer.recognizeMeal(request);
      return {
        state: 'ready',
        items: await this.groundingService.groundItems(recognizedItems),
      };
    } catch (error) {
      if (request.signal.aborted) {
        return { state: 'timed_out', items: [] };
      }
      this.logger.error(`recognition failed: ${String(error)}`);
      return { state: 'failed', items: [] };
    }
  }
}
