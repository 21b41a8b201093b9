import { Controller, Get } from '@nestjs/common';
import { Public } from '../auth/auth.decorators.ts';
import { type AssetLink, RelyingPartyService } from './relyingParty.service.ts';

@Controller('.well-known')
export class AssetLinksController {
  constructor(private readonly relyingPartyService: RelyingPartyService) {}

  @Public()
  @Get('assetlinks.json')
  listAssetLinks(): AssetLink[] {
    return this.relyingPartyService.listAssetLinks();
  }
}
