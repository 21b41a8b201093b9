import {
  Body,
  Controller,
  Get,
  HttpCode,
  HttpStatus,
  Post,
} from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';
import {
  type PurchaseRequest,
  purchaseRequestSchema,
  type Subscription,
  subscriptionSchema,
} from '@sorrel/domain';
import { UserId } from '../auth/auth.decorators.ts';
import { BillingService } from './billing.service.ts';

@Controller('billing')
export class BillingController {
  constructor(private readonly billingService: BillingService) {}

  @Get('subscription')
  @ApiOkResponse({ standardSchema: subscriptionSchema })
  getSubscription(@UserId() userId: string): Promise<Subscription> {
    return this.billingService.getSubscription(userId);
  }

  @Post('purchases')
  @HttpCode(HttpStatus.OK)
  @ApiOkResponse({ standardSchema: subscriptionSchema })
  verifyPurchase(
    @UserId() userId: string,
    @Body({ schema: purchaseRequestSchema }) body: PurchaseRequest,
  ): Promise<Subscription> {
    return this.billingService.verifyPurchase(userId, body.purchaseToken);
  }
}
