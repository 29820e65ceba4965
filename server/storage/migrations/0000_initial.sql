CREATE TABLE "audit" (
	"business_id" text COLLATE "C" NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"stamp" bigint NOT NULL,
	"at" text COLLATE "C" NOT NULL,
	"member_id" text COLLATE "C" NOT NULL,
	"client_id" text COLLATE "C",
	"loan_id" text COLLATE "C",
	"sealed_entry" text NOT NULL,
	CONSTRAINT "audit_id_business_id_pk" PRIMARY KEY("id","business_id")
);
--> statement-breakpoint
CREATE TABLE "businesses" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"counter" bigint DEFAULT 0 NOT NULL,
	"lapse_notice_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"business_id" text COLLATE "C" NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"member_id" text COLLATE "C" NOT NULL,
	"session_id" text COLLATE "C" NOT NULL,
	"receipt_prefix" text COLLATE "C" NOT NULL,
	"sealed_label" text NOT NULL,
	"last_sync_at" timestamp with time zone,
	CONSTRAINT "devices_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "devices_by_prefix" UNIQUE("business_id","receipt_prefix")
);
--> statement-breakpoint
CREATE TABLE "media" (
	"business_id" text COLLATE "C" NOT NULL,
	"key" text COLLATE "C" NOT NULL,
	"type" text NOT NULL,
	"member_id" text COLLATE "C" NOT NULL,
	"sealed_bytes" text NOT NULL,
	CONSTRAINT "media_business_id_key_pk" PRIMARY KEY("business_id","key")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"business_id" text COLLATE "C" NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"user_id" text COLLATE "C",
	"email_digest" text COLLATE "C",
	"invite_at" timestamp with time zone,
	CONSTRAINT "members_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "members_by_user" UNIQUE("user_id","business_id")
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"hash" text COLLATE "C" PRIMARY KEY NOT NULL,
	"business_id" text COLLATE "C" NOT NULL
);
--> statement-breakpoint
CREATE UNLOGGED TABLE "rate_limits" (
	"key" text COLLATE "C" PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "records" (
	"business_id" text COLLATE "C" NOT NULL,
	"type" text COLLATE "C" NOT NULL,
	"id" text COLLATE "C" NOT NULL,
	"stamp" bigint NOT NULL,
	"area_id" text COLLATE "C",
	"member_id" text COLLATE "C",
	"client_id" text COLLATE "C",
	"loan_id" text COLLATE "C",
	"import_id" text COLLATE "C",
	"media_key" text COLLATE "C",
	"live_since" bigint,
	"cancelled" boolean DEFAULT false NOT NULL,
	"body" text NOT NULL,
	CONSTRAINT "records_id_type_business_id_pk" PRIMARY KEY("id","type","business_id")
);
--> statement-breakpoint
CREATE TABLE "server_state" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"epoch" text COLLATE "C" NOT NULL,
	"key_id" text COLLATE "C" NOT NULL,
	"restored_at" timestamp with time zone,
	"min_version" text DEFAULT '0.0.0' NOT NULL,
	"maintenance" boolean DEFAULT false NOT NULL,
	"message" text DEFAULT '' NOT NULL,
	"premium_contact" text DEFAULT '' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"user_id" text COLLATE "C" NOT NULL,
	"salt" text NOT NULL,
	"token_hash" text COLLATE "C" NOT NULL,
	"refresh_hash" text COLLATE "C" NOT NULL,
	"previous_refresh_hash" text COLLATE "C",
	"token_expires_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"ended" boolean DEFAULT false NOT NULL,
	CONSTRAINT "sessions_by_token" UNIQUE("token_hash"),
	CONSTRAINT "sessions_by_refresh" UNIQUE("refresh_hash"),
	CONSTRAINT "sessions_by_previous_refresh" UNIQUE("previous_refresh_hash")
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email_digest" text COLLATE "C" PRIMARY KEY NOT NULL,
	"code_digest" text COLLATE "C" NOT NULL,
	"tries" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" text COLLATE "C" PRIMARY KEY NOT NULL,
	"email_digest" text COLLATE "C" NOT NULL,
	"sealed_email" text NOT NULL,
	CONSTRAINT "users_by_email" UNIQUE("email_digest")
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "audit_by_member" ON "audit" USING btree ("business_id","member_id","at","stamp") WHERE stamp > 0;--> statement-breakpoint
CREATE INDEX "audit_by_client" ON "audit" USING btree ("client_id") WHERE client_id is not null;--> statement-breakpoint
CREATE INDEX "members_by_email" ON "members" USING btree ("email_digest");--> statement-breakpoint
CREATE INDEX "members_to_invite" ON "members" USING btree ("invite_at") WHERE invite_at is not null;--> statement-breakpoint
CREATE INDEX "records_by_stamp" ON "records" USING btree ("business_id","stamp") WHERE stamp > 0;--> statement-breakpoint
CREATE INDEX "records_by_type" ON "records" USING btree ("business_id","type","id") WHERE loan_id is null;--> statement-breakpoint
CREATE INDEX "loans_by_client" ON "records" USING btree ("client_id") WHERE client_id is not null;--> statement-breakpoint
CREATE INDEX "entries_by_loan" ON "records" USING btree ("loan_id") WHERE loan_id is not null;--> statement-breakpoint
CREATE INDEX "records_by_media" ON "records" USING btree ("media_key") WHERE media_key is not null;--> statement-breakpoint
CREATE INDEX "sessions_by_user" ON "sessions" USING btree ("user_id");