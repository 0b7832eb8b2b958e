CREATE TABLE `checklist_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`createdBy` text,
	`syncState` text NOT NULL,
	`kind` text NOT NULL,
	`vehicleId` text,
	`itemId` text NOT NULL,
	`isChecked` integer NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `diary_entries` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`createdBy` text,
	`syncState` text NOT NULL,
	`vehicleId` text NOT NULL,
	`unassignedAt` text,
	`category` text NOT NULL,
	`date` text NOT NULL,
	`amountCents` integer NOT NULL,
	`currency` text NOT NULL,
	`mileageKm` integer,
	`note` text NOT NULL,
	`fuelUnit` text,
	`fuelQuantity` real,
	`isFullFillUp` integer NOT NULL,
	`isPreviousFillUpMissed` integer NOT NULL,
	`importId` text,
	`importFileName` text,
	`importKey` text
);
--> statement-breakpoint
CREATE INDEX `diary_entries_date` ON `diary_entries` (`vehicleId`,`date`,`mileageKm`,`category`,`amountCents`);--> statement-breakpoint
CREATE INDEX `diary_entries_fill_ups` ON `diary_entries` (`vehicleId`,`fuelUnit`,`date`,`mileageKm`,`createdAt`,`id`,`fuelQuantity`,`isFullFillUp`,`isPreviousFillUpMissed`);--> statement-breakpoint
CREATE INDEX `diary_entries_mileage` ON `diary_entries` (`vehicleId`,`mileageKm`);--> statement-breakpoint
CREATE TABLE `audit_plans` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`createdBy` text,
	`syncState` text NOT NULL,
	`vehicleId` text NOT NULL,
	`title` text NOT NULL,
	`template` text,
	`checklist` text NOT NULL,
	`intervalDays` integer NOT NULL,
	`nextDue` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `audit_plans_vehicle` ON `audit_plans` (`vehicleId`);--> statement-breakpoint
CREATE TABLE `audit_results` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`createdBy` text,
	`syncState` text NOT NULL,
	`vehicleId` text NOT NULL,
	`planId` text NOT NULL,
	`title` text NOT NULL,
	`date` text NOT NULL,
	`inspector` text,
	`items` text NOT NULL,
	`isPassed` integer NOT NULL,
	`note` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `audit_results_vehicle` ON `audit_results` (`vehicleId`);--> statement-breakpoint
CREATE TABLE `damages` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`createdBy` text,
	`syncState` text NOT NULL,
	`vehicleId` text NOT NULL,
	`unassignedAt` text,
	`date` text NOT NULL,
	`area` text NOT NULL,
	`description` text NOT NULL,
	`photoIds` text NOT NULL,
	`costCents` integer,
	`isRepaired` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `damages_vehicle` ON `damages` (`vehicleId`);--> statement-breakpoint
CREATE TABLE `fleet_snapshots` (
	`id` integer PRIMARY KEY NOT NULL,
	`organization` text,
	`invitations` text NOT NULL,
	`members` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `trips` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`createdBy` text,
	`syncState` text NOT NULL,
	`vehicleId` text NOT NULL,
	`unassignedAt` text,
	`driverId` text,
	`date` text NOT NULL,
	`startKm` integer NOT NULL,
	`endKm` integer NOT NULL,
	`purpose` text NOT NULL,
	`destination` text,
	`reason` text,
	`partner` text,
	`note` text,
	`originalId` text,
	`revision` integer NOT NULL,
	`revisionReason` text,
	`isCancellation` integer NOT NULL,
	`receivedAt` text
);
--> statement-breakpoint
CREATE INDEX `trips_mileage` ON `trips` (`vehicleId`,`endKm`);--> statement-breakpoint
CREATE INDEX `trips_original` ON `trips` (`originalId`) WHERE "trips"."originalId" is not null;--> statement-breakpoint
CREATE INDEX `trips_date` ON `trips` (`date`,`purpose`,`startKm`,`endKm`);--> statement-breakpoint
CREATE INDEX `trips_driver` ON `trips` (`driverId`,`purpose`,`date`,`startKm`,`endKm`);--> statement-breakpoint
CREATE TABLE `maintenance_items` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`createdBy` text,
	`syncState` text NOT NULL,
	`vehicleId` text NOT NULL,
	`title` text NOT NULL,
	`template` text,
	`dueDate` text,
	`dueKm` integer,
	`intervalMonths` integer,
	`intervalKm` integer,
	`hasFixedSchedule` integer NOT NULL,
	`status` text NOT NULL,
	`visitId` text,
	`completedDate` text,
	`completedKm` integer
);
--> statement-breakpoint
CREATE INDEX `maintenance_items_vehicle` ON `maintenance_items` (`vehicleId`);--> statement-breakpoint
CREATE TABLE `workshop_visits` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`createdBy` text,
	`syncState` text NOT NULL,
	`vehicleId` text NOT NULL,
	`status` text NOT NULL,
	`plannedDate` text NOT NULL,
	`workshopName` text
);
--> statement-breakpoint
CREATE INDEX `workshop_visits_vehicle` ON `workshop_visits` (`vehicleId`);--> statement-breakpoint
CREATE TABLE `parking_spots` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`createdBy` text,
	`syncState` text NOT NULL,
	`vehicleId` text,
	`latitude` real,
	`longitude` real,
	`isApproximate` integer NOT NULL,
	`note` text NOT NULL,
	`savedAt` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`createdBy` text,
	`syncState` text NOT NULL,
	`vehicleId` text NOT NULL,
	`kind` text NOT NULL,
	`isUploaded` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `photos_vehicle` ON `photos` (`vehicleId`);--> statement-breakpoint
CREATE TABLE `recall_repairs` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`createdBy` text,
	`syncState` text NOT NULL,
	`vehicleId` text NOT NULL,
	`campaignId` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `recall_repairs_vehicle` ON `recall_repairs` (`vehicleId`);--> statement-breakpoint
CREATE TABLE `research` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`createdBy` text,
	`syncState` text NOT NULL,
	`vehicleId` text,
	`kind` text NOT NULL,
	`status` text NOT NULL,
	`input` text NOT NULL,
	`result` text,
	`errorCode` text,
	`creditsSpent` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `research_created` ON `research` (`createdAt`);--> statement-breakpoint
CREATE TABLE `conflicts` (
	`id` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`type` text NOT NULL,
	`recordId` text NOT NULL,
	`vehicleId` text,
	`losingRecord` text NOT NULL,
	`losingSide` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `conflicts_record` ON `conflicts` (`type`,`recordId`);--> statement-breakpoint
CREATE TABLE `cursors` (
	`spaceId` text PRIMARY KEY NOT NULL,
	`role` text NOT NULL,
	`version` integer NOT NULL,
	`serverMileageKm` integer
);
--> statement-breakpoint
CREATE TABLE `installation` (
	`id` text PRIMARY KEY NOT NULL,
	`accountId` text NOT NULL,
	`epoch` text,
	`lastChangeNumber` integer NOT NULL,
	`lastSyncedAt` text
);
--> statement-breakpoint
CREATE TABLE `pending_changes` (
	`type` text NOT NULL,
	`recordId` text NOT NULL,
	`vehicleId` text,
	`changeNumber` integer NOT NULL,
	`localRecord` text,
	`serverRecord` text,
	`rejectionReason` text,
	PRIMARY KEY(`type`, `recordId`)
);
--> statement-breakpoint
CREATE INDEX `pending_changes_queue` ON `pending_changes` (`rejectionReason`,`changeNumber`);--> statement-breakpoint
CREATE TABLE `custom_fields` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`createdBy` text,
	`syncState` text NOT NULL,
	`vehicleId` text NOT NULL,
	`label` text NOT NULL,
	`type` text NOT NULL,
	`value` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `custom_fields_vehicle` ON `custom_fields` (`vehicleId`);--> statement-breakpoint
CREATE TABLE `vehicles` (
	`id` text PRIMARY KEY NOT NULL,
	`version` integer NOT NULL,
	`createdAt` text NOT NULL,
	`updatedAt` text NOT NULL,
	`createdBy` text,
	`syncState` text NOT NULL,
	`ownerId` text,
	`organizationId` text,
	`nickname` text,
	`make` text NOT NULL,
	`model` text NOT NULL,
	`year` integer NOT NULL,
	`engine` text,
	`hsn` text,
	`tsn` text,
	`vin` text,
	`plate` text,
	`mileageKm` integer,
	`inspectionDue` text,
	`insuranceDue` text,
	`fuelType` text,
	`powerKw` integer,
	`bodyType` text,
	`paintColor` text,
	`coverPhotoId` text,
	`isSold` integer NOT NULL
);
