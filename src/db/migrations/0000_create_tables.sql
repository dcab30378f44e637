CREATE TABLE `backup_files` (
	`file_name` text PRIMARY KEY NOT NULL,
	`checksum` text NOT NULL,
	`bytes` blob NOT NULL
);
--> statement-breakpoint
CREATE TABLE `backup_manifest` (
	`created_at` integer NOT NULL,
	`checksum` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `equipment` (
	`method_id` text PRIMARY KEY NOT NULL,
	`revision_id` text NOT NULL,
	`figures` text
);
--> statement-breakpoint
CREATE TABLE `ground_checks` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`method_id` text NOT NULL,
	`surface_id` text NOT NULL,
	`leg_load_kn` real NOT NULL,
	`pressure_tm2` real NOT NULL,
	`allowable_tm2` real NOT NULL,
	`utilisation_pct` real NOT NULL,
	`min_pad_mm` integer NOT NULL,
	`chosen_pad_mm` integer NOT NULL,
	`result` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `ground_checks_job_index` ON `ground_checks` (`job_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `inspection_drafts` (
	`job_id` text NOT NULL,
	`method_id` text NOT NULL,
	`height_m` real NOT NULL,
	`figures_revision_id` text,
	`equipment_id` text NOT NULL,
	`answer_values` text NOT NULL,
	`notes` text NOT NULL,
	`previously_failed_item_ids` text NOT NULL,
	`started_at` integer,
	PRIMARY KEY(`job_id`, `method_id`),
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `inspections` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`method_id` text NOT NULL,
	`class` text NOT NULL,
	`height_m` real NOT NULL,
	`figures_revision_id` text,
	`equipment_id` text NOT NULL,
	`inspector` text NOT NULL,
	`answers` text NOT NULL,
	`result` text NOT NULL,
	`action_taken` text NOT NULL,
	`further_action` text NOT NULL,
	`started_at` integer NOT NULL,
	`completed_at` integer NOT NULL,
	`valid_until` integer NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `inspections_job_index` ON `inspections` (`job_id`,`completed_at`);--> statement-breakpoint
CREATE TABLE `jobs` (
	`id` text PRIMARY KEY NOT NULL,
	`site_label` text NOT NULL,
	`client_name` text NOT NULL,
	`site_address` text NOT NULL,
	`height_m` real NOT NULL,
	`duty` text NOT NULL,
	`task_kind` text NOT NULL,
	`surface_id` text NOT NULL,
	`hazards` text NOT NULL,
	`is_indoors` integer NOT NULL,
	`is_door_locked` integer NOT NULL,
	`is_long_duration` integer NOT NULL,
	`chosen_method_id` text,
	`status` text NOT NULL,
	`previous_job_id` text,
	`created_at` integer NOT NULL,
	`updated_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `jobs_status_method_index` ON `jobs` (`status`,`chosen_method_id`);--> statement-breakpoint
CREATE INDEX `jobs_previous_job_index` ON `jobs` (`previous_job_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `photo_drafts` (
	`job_id` text NOT NULL,
	`method_id` text NOT NULL,
	`replaced_photo_id` text,
	`source` text,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`method_id` text NOT NULL,
	`height_m` real NOT NULL,
	`file_name` text NOT NULL,
	`thumbnail_file_name` text NOT NULL,
	`width_px` integer NOT NULL,
	`height_px` integer NOT NULL,
	`ref_length_m` real NOT NULL,
	`px_per_metre` real NOT NULL,
	`overlay_x` real NOT NULL,
	`overlay_y` real NOT NULL,
	`overlay_scale` real NOT NULL,
	`is_added_after_tagging` integer NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `photos_job_index` ON `photos` (`job_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `tags` (
	`id` text PRIMARY KEY NOT NULL,
	`job_id` text NOT NULL,
	`finalised_at` integer NOT NULL,
	`valid_until` integer NOT NULL,
	`exported_at` integer,
	`image_file_name` text,
	`successor_job_id` text,
	`reinspection_outcome` text,
	`verdict_snapshot` text NOT NULL,
	`set_down_snapshot` text NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `tags_job_index` ON `tags` (`job_id`);--> statement-breakpoint
CREATE TABLE `active_job` (
	`job_id` text PRIMARY KEY NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `job_listings` (
	`job_id` text PRIMARY KEY NOT NULL,
	`listed_at` integer NOT NULL,
	`status` text NOT NULL,
	`in_date_until` integer,
	`successor_job_id` text,
	`search_text` text NOT NULL,
	FOREIGN KEY (`job_id`) REFERENCES `jobs`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `job_listings_order_index` ON `job_listings` (`listed_at`,`job_id`,`status`,`in_date_until`,`successor_job_id`,`search_text`);--> statement-breakpoint
CREATE INDEX `job_listings_successor_index` ON `job_listings` (`successor_job_id`);--> statement-breakpoint
CREATE TABLE `pending_deletions` (
	`file_name` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `settings` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text NOT NULL
);
