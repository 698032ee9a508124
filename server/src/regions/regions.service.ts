import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { openRegionPackage, PACKAGE_FORMAT_VERSION, type RegionInfo } from '@downwind/routing';
import { openFileByteSource } from '@downwind/routing/node';
import { Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import { ApiError } from '../common/api-error.js';
import { type Config, InjectConfig } from '../config/config.js';
import type { RegionOffer } from './regions.dto.js';

interface PackageFile {
  filePath: string;
  sizeBytes: number;
  info: RegionInfo;
}

/** The packages in `REGION_DIRECTORY`, read once at boot. An unusable one is logged and skipped. */
@Injectable()
export class RegionsService implements OnModuleInit {
  private readonly logger = new Logger(RegionsService.name);
  private readonly packageFiles: PackageFile[] = [];
  private readonly downloads = new Map<string, { filePath: string; offer: RegionOffer }>();

  constructor(@InjectConfig() private readonly config: Config) {}

  async onModuleInit(): Promise<void> {
    for (const filePath of await this.listPackagePaths()) this.addPackage(filePath);
    if (this.packageFiles.length === 0) {
      this.logger.warn('REGION_DIRECTORY holds no usable package, so no route can be calculated');
    }
    for (const region of this.config.DOWNLOADABLE_REGIONS) await this.addDownload(region);
  }

  /** Largest first: of two overlapping packages, it knows the roads beyond the other's border. */
  getPackagePaths(): string[] {
    return this.packageFiles
      .toSorted((first, second) => second.sizeBytes - first.sizeBytes)
      .map((packageFile) => packageFile.filePath);
  }

  getOffers(): RegionOffer[] {
    return [...this.downloads.values()].map((download) => download.offer);
  }

  getDownloadPath(region: string): string {
    const download = this.downloads.get(region);
    if (!download) throw new ApiError('not_found', 'region: not offered for download');
    return download.filePath;
  }

  private async listPackagePaths(): Promise<string[]> {
    const directory = this.config.REGION_DIRECTORY;
    if (!directory) return [];
    try {
      const fileNames = await readdir(directory);
      return fileNames
        .filter((name) => name.endsWith('.db'))
        .map((name) => path.join(directory, name));
    } catch (error) {
      this.logger.error(`Cannot read REGION_DIRECTORY: ${String(error)}`);
      return [];
    }
  }

  private addPackage(filePath: string): void {
    try {
      const packageFile = readPackageFile(filePath);
      this.packageFiles.push(packageFile);
      this.logger.log(
        `Loaded region ${packageFile.info.region}, data ${packageFile.info.dataVersion}`,
      );
    } catch (error) {
      this.logger.error(`Skipped region package ${path.basename(filePath)}: ${String(error)}`);
    }
  }

  private async addDownload(region: string): Promise<void> {
    const packageFile = this.packageFiles.find(({ info }) => info.region === region);
    if (!packageFile) {
      this.logger.error(`DOWNLOADABLE_REGIONS names ${region}, which has no usable package`);
      return;
    }
    const { filePath, sizeBytes, info } = packageFile;
    const { dataVersion, bbox } = info;
    const md5 = await computeMd5(filePath);
    const offer = {
      region,
      dataVersion,
      formatVersion: PACKAGE_FORMAT_VERSION,
      bbox,
      sizeBytes,
      md5,
    };
    this.downloads.set(region, { filePath, offer });
  }
}

function readPackageFile(filePath: string): PackageFile {
  const source = openFileByteSource(filePath);
  try {
    return { filePath, sizeBytes: source.byteLength, info: openRegionPackage(source).info };
  } finally {
    source.close();
  }
}

async function computeMd5(filePath: string): Promise<string> {
  const hash = createHash('md5');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}
