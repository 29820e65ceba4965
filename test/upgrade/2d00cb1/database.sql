CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.audit (
    business_id text NOT NULL COLLATE pg_catalog."C",
    id text NOT NULL COLLATE pg_catalog."C",
    stamp bigint NOT NULL,
    at text NOT NULL COLLATE pg_catalog."C",
    member_id text NOT NULL COLLATE pg_catalog."C",
    client_id text COLLATE pg_catalog."C",
    loan_id text COLLATE pg_catalog."C",
    sealed_entry text NOT NULL
);
CREATE TABLE public.businesses (
    id text NOT NULL COLLATE pg_catalog."C",
    counter bigint DEFAULT 0 NOT NULL,
    lapse_notice_at timestamp with time zone
);
CREATE TABLE public.deleted_businesses (
    id_hash text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE public.devices (
    business_id text NOT NULL COLLATE pg_catalog."C",
    id text NOT NULL COLLATE pg_catalog."C",
    member_id text NOT NULL COLLATE pg_catalog."C",
    session_id text NOT NULL COLLATE pg_catalog."C",
    receipt_prefix text NOT NULL COLLATE pg_catalog."C",
    sealed_label text NOT NULL,
    last_sync_at timestamp with time zone
);
CREATE TABLE public.media (
    business_id text NOT NULL COLLATE pg_catalog."C",
    key text NOT NULL COLLATE pg_catalog."C",
    type text NOT NULL,
    member_id text NOT NULL COLLATE pg_catalog."C",
    sealed_bytes text NOT NULL
);
CREATE TABLE public.members (
    business_id text NOT NULL COLLATE pg_catalog."C",
    id text NOT NULL COLLATE pg_catalog."C",
    user_id text COLLATE pg_catalog."C",
    email_digest text COLLATE pg_catalog."C",
    invite_at timestamp with time zone
);
CREATE TABLE public.purchases (
    hash text NOT NULL COLLATE pg_catalog."C",
    business_id text NOT NULL COLLATE pg_catalog."C"
);
CREATE UNLOGGED TABLE public.rate_limits (
    key text NOT NULL COLLATE pg_catalog."C",
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.records (
    business_id text NOT NULL COLLATE pg_catalog."C",
    type text NOT NULL COLLATE pg_catalog."C",
    id text NOT NULL COLLATE pg_catalog."C",
    stamp bigint NOT NULL,
    area_id text COLLATE pg_catalog."C",
    member_id text COLLATE pg_catalog."C",
    client_id text COLLATE pg_catalog."C",
    loan_id text COLLATE pg_catalog."C",
    import_id text COLLATE pg_catalog."C",
    media_key text COLLATE pg_catalog."C",
    live_since bigint,
    cancelled boolean DEFAULT false NOT NULL,
    body text NOT NULL
);
CREATE TABLE public.server_state (
    single boolean DEFAULT true NOT NULL,
    epoch text NOT NULL COLLATE pg_catalog."C",
    key_id text NOT NULL COLLATE pg_catalog."C",
    restored_at timestamp with time zone,
    min_version text DEFAULT '0.0.0'::text NOT NULL,
    maintenance boolean DEFAULT false NOT NULL,
    message text DEFAULT ''::text NOT NULL,
    premium_contact text DEFAULT ''::text NOT NULL,
    home text COLLATE pg_catalog."C"
);
CREATE TABLE public.sessions (
    id text NOT NULL COLLATE pg_catalog."C",
    user_id text COLLATE pg_catalog."C",
    salt text NOT NULL,
    token_hash text NOT NULL COLLATE pg_catalog."C",
    refresh_hash text NOT NULL COLLATE pg_catalog."C",
    previous_refresh_hash text COLLATE pg_catalog."C",
    token_expires_at timestamp with time zone NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    ended boolean DEFAULT false NOT NULL
);
CREATE TABLE public.sign_in_codes (
    email_digest text NOT NULL COLLATE pg_catalog."C",
    code_digest text NOT NULL COLLATE pg_catalog."C",
    tries integer NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.users (
    id text NOT NULL COLLATE pg_catalog."C",
    email_digest text NOT NULL COLLATE pg_catalog."C",
    sealed_email text NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES
	(1, '09047c801f8f32243cb9f319ca95f93939f26126fe3714b68a6acf309d5d3957', 1799349161074),
	(2, '6ed515d8b5f114077aeb790659f00f7c8213bcc1e1072b3d3e2e6828f7e2d87a', 1799352034008);
INSERT INTO public.audit VALUES
	('MKpVtHw7HsRuZuybmgdP-', 'AHeNqOczeSwBgApWKGjA', 1, '2027-01-05T15:00:11.000Z', 'c49d4dccb88496978eb37701', NULL, NULL, '3861f078.n8B2xgNu2yN0yITT9sTihbD2mO1CaBjIsXOOG+UmntIUQxBjiS5WkRhm8YtzeNVuzFPGYCSVWQuJsUECtxhsHqEPRR4LV6DY8ZtxxOC3D2Mu4fp8cnn0EdZZ4taT7pclinUT85IqtcAN2rUGL8k3r1JDDmb+VviZ49I1UBVAq/pzJdGv7Szol6EVzio1FC9JoiLSbckxeESMUTiq0G/676HtPf6kIoyEEsrGc5lw/uWK2QBSbP25CY3qnbbnFi2LB8N4KZoaSdf+QkQrsH24CccjuXU0ELGkT8Ko7qTLl2c1CaT4KIRSqfhSRypUn5Ev63ZLzBRJ4aIIQaF3grfkHPqFjo1f07MKDdzXRSLpYuVkdnn2YcBrxefgzAx8ZLq9Q0zkxwjLAz2Yz18Swzq+ThzaUHJRg/GhxMAGbRwyJtP33m8LY+Yk3I6+4g=='),
	('MKpVtHw7HsRuZuybmgdP-', 'hYTUHO1m4y-UcKiB1HW85', 4, '2027-01-05T15:00:14.000Z', 'c49d4dccb88496978eb37701', NULL, NULL, '3861f078./uJXwjj2bnCImZ26kffQjVoUk0uQO3JuZvy1kuxnV934I0EqaZo93u2/eBYJMVtotp1RPJwXI2SMyltqvR0o7rY4ns6klYqOhTbedQ6Sys7CFe/TRAv9DgwcKocOO4Cva6cN2A8yHTE4QNr5tBgS3xeWbrvdZLs0Rvqbehd1CmgNc6dnWEwQEBhV5mNYjJ6px0lRx0pL2ASlxtwaAjnoYCDomSls2ttZBybtP5dqPEcG/n16QqmeiG6sw2gfkeq/O6GKLYKRp12+EkJQ/3sT9TyDQqGyvkWTmqtUoW+HLNR4BlCg5nBbLNSDmbL2ibh5NmJnBdNVqfayQlyOFsw7wd/1atlROuWHOU2sKi3jj5uyUP9VQE1Px1DubUayGYSiDleiQc+tZ3errY3sf6NBPMxfADGaFjh7XtmloCYbVF2/BSkAs1TQCDKxjClLnZ8YFskFoaqg+bJuBFpTZA=='),
	('MKpVtHw7HsRuZuybmgdP-', '5GwSsRTzWqDSjEDsDL9g', 5, '2027-01-05T15:00:22.000Z', 'GiiEq__Lf6v28jMJfr46u', NULL, NULL, '3861f078.Fa7aye3E57E4WJK7HT2QC0w3cPpvqY9CGX7Dccf72Rn0wxkvQyLSOLrYrfH4bK+2fBtsiCsHl56E7Qldql8wyM7v2VibjwwyEzKDh8J5D8CDub7pOm8Cm8UO0Vnsq6CY8mqn0gkdrEpK1p6p3QjrgDR3K2GB4ecy9+fkQzbQxntczBBIrK5deoxa2rL6DV7XfH/v2Ip6dR4C/ucaQ6BrwuMdvrcBdYbjKnguejls4tC+ZLHiC10EaMVJRLCR+BF2EU4ySH4zSrcUKdV3y2GI6sQKLTWtNPIrTSLWJY/zbNqvr5nbCKlIttzEznSvp1PX521XvK1kILao9StKcYITs0jZd86i1KpkNLEB9/FjCt5OiTc4Uk228ccFwQsDE41oaX82RGr9bCWLWjkjOpzFk7Y0xjdfT7g7Ocz+ZETHhMcR6Vc0'),
	('MKpVtHw7HsRuZuybmgdP-', '8QGgb4cZFoJ9LtoC', 6, '2027-01-05T15:00:35.000Z', 'c49d4dccb88496978eb37701', NULL, NULL, '3861f078.PcyIn1IsiMaSqWFfaeQ2QeY9qTX6Pcd8GvngxKtI9+shp6G55SPBHO0HZYGCwEvFkx08dhZLiSNCcR8ALctDg9lj5ZNQlmZ3sdshQv9SW3AWGPG7Dj7CVs/85pNQHb4pm6RU++gjkP+SQaHtsXm0eOwPE0d9YpcjS58fD1lvDswKsDiYpMittM384a2k/QEmT1d4ZjvyIVev+cdNOUMjQSiAoBuOIjQGxJw7VLxZaPeueOBczuPm6Gnya8DXsFtu1OfBLItRBNLk5p98kWyhOH4IhzaeFruWD6l7LDo2a4V027woWxUF40rAY7efBNURrgDXE5uRTWJdLm7lQyDEP0KCKKEpH7t9xpE57E2nNMPGDk+WZ/XPORUFPjDqd/f5Wub5fQcF3w5v8EUv+jcvhbU='),
	('MKpVtHw7HsRuZuybmgdP-', 'btBhZMFbArVG0dlP', 7, '2027-01-05T15:00:35.001Z', 'c49d4dccb88496978eb37701', NULL, NULL, '3861f078.Gyo9w2x2ZFjU35Lo0H+2Tzyz07yiSRLDklefoiG4G+hp0kq04uITLrZNrOUlwsz0Cjj+KdJmadYm3pq+JtvTy40+YituuwSrw3gYd3qXaze1x/REye59Hg+RfzTNMvjoVDmAOQHq0TA+hSyMKTheS4gxT2BI4ZR0bnQk6e/IcvIIUZbmTM0e+qWC8rIKSH3pv3xkYekrG3KRK2SkMOURO7ZdBM20HWEb64XhKTuy257fte1TMh4VMuUOc6tuk3llCNxkIVn2kIKJCz/7Q8kWVvq8ylGRstX6OIk3Vh/FhPo0Co+sHhxZlmGgdah10q6iEJ8vLJDTXbHdUDrbp+WriNxqdqhSYKZeN3YSTo8Y/Atq2oByteNfzbvrn4o/KQpXF2fZuAWsXDDWdMuPyFmBMv8='),
	('MKpVtHw7HsRuZuybmgdP-', 'BxUZjV51DuCeEOxy', 8, '2027-01-05T15:00:35.002Z', 'c49d4dccb88496978eb37701', NULL, NULL, '3861f078.gr+DmVSYFkH6kVm+iH0YbMS3PS7EkZCPm5w4GXjGJp2mKxUDwFMJggaIjNrc83e48+cSINStNwIVD0DodcgxY3OFsnGnz3yiwNys/CjgfEtp1WUZASX2i7ok11SUWoe/REAwyXyGoNDHPpf/gY0yRWKe+dlvOLYd/n9HYlF543LzGiCArf+wm0YKMnTI7mf1Je1yZNy3LIgTr4GXPe1M2vP1P0/xgINxorYcea974Hlf9G94tAP5X7YvqhyeBCLEx3eJrmjQP+ORk46gV6CswWo2In3LTN/AeXw0W3M1RgvkqxmioVzBz4PfD0NA8fmHIu5I0BdBF5jKH3V0x/zNyXo5RN3esu/NCV6plbJZtslV2YJ1xFLnXH+29f0WLRLizqGqp+/iGVRHBYsrQvzlC9L2HdedaMuAiMzqulvHotvdvHF+1BTcKcLB/L225B3hfsZyOMU4qWIf3NX3SisbCT4wWEkETcG2GgwSz/dbQtHZ8HNS82CmQTlTF0zLgH9JHV5PEUMmSjSyMT7UIGx5PA=='),
	('MKpVtHw7HsRuZuybmgdP-', 'leYXPMnZsa0Cxq4R', 9, '2027-01-05T15:00:35.003Z', 'c49d4dccb88496978eb37701', 'iO08kI9eKFo5M7dl', NULL, '3861f078.e8Bve+uIXCd22KoGrWRWPPjtqEJ4bfoGeRTyJ4uL/GPVDBR64qXS2I94qu0SnA7bF8H4n7am8KnkiGmeOO3Qplgcn42jEj3i2SF+HeFLYiSlPElopmZYhTLx/yUWo2m1XGfudU9kq0xr/W3KMa/jFQWT0yQPo8W7WvXGhxChUa23e/3pOi0n2pPxdHXkwvNN2L9uhQjSGoy4P3/5lGYRtTtqnvSaGakDj2qopvKVrIsLSH6cM5Ha8P9K2QrBn0H4Xc6ePp+HLJZWXCm0JJlMr64GZ2n90RoMjUNxtzItR4bcjczuE7nu4l8yM59oGIAKOZYZeVgLO7G4bvZpJKmLwEGILf796tE5Wl+s2O6KtAoGHoyyIEvSL5A+vczZJGwhppNddivhGAD3hz6Z7eVBadDiipq3JglK9EAnPU2a0bWnBqQ/Sgze9DWAfy39AKnXCUuTu7A='),
	('MKpVtHw7HsRuZuybmgdP-', 'NirlkQpL9KSHZHwJ', 10, '2027-01-05T15:00:35.004Z', 'c49d4dccb88496978eb37701', 'yaZsaaxfP3wkJzFm', NULL, '3861f078.ZSr4iZVKnGEJmsxQ95bTg+/gdyYC1BU6m3zgQC6quU20HscpQonpQZV5yuPzua7Xbbu3nDBqd2e8b2QfGUaa6RaNXSCX9YkKaHn3N37FERyt7LiqPPnxfFA6s6bB3vRrLLp6i9KYCeUopTbWDvsrFkcFmhLGTndb9IDD4yqvBiYhxaFdCeNtGJx3/MRYeEBG0HU9fKmVMTEpFWqle2dorDbO/t657yJhSR3884ndu2UUBSiokACvqnMhira9mv4cKNDix8x+4f8Dr6/9WOWurntJmaW8b4u+Eyxe0n3P/D6PXd3RMrP6KU268VXP8Erk/iYpInKDNRyeeTsHYEHUmqu3aDCEehhdktqEZmQnMKrhA03LXKUTjP5OdSEnW/VH7Ov/jezubtJnipE4HY0pPVCDquCtSZDvZZOVLudKdtMSOld0opmpjmhtxTlFrQyeWnX4Whc='),
	('MKpVtHw7HsRuZuybmgdP-', '1c2PEptP9jKitZ4L', 11, '2027-01-05T15:00:35.005Z', 'c49d4dccb88496978eb37701', 'iO08kI9eKFo5M7dl', 'axzCSdOTTHdGO5N6', '3861f078.VUhUt2uIN4Y+jEo+wU+Dq9MQgi3jhzzonUXw50HFDPZWhqaq0uhsnAtXgttbD04YDlGrmkxFht7JQenuVRTB/B6VXLC6T3iWL9mRbqeXKOGrqDGM/piHYOxu96E2FLbV0bj9nrgJRwE9KC66NGIJ2zHdVJn+bxBoL3mCMMqi7Qf9N2HM6HBuZebbC2zP0VaGNPrMW8j6A+WKS01/OcrkKXeccxMLb07Mg9mPQWtAwTzSTLK/NUBcfhTAaYL0F7vNh3ZjXarBT1tZsEBWMmxODvFD+cnwH9gQHSv9Y5iSHLgei+KlQLnPzpxmTg0I4rNAzBl9TYlI1R/4ntiUtQ7Upj+0yrKGoIy8WyISkAlMBJyN1eUDZe0SAtjUufPT6QcHZeS45xIMC9drxUgCy9P+3j6vl3el14wnvfpIJMg4wSMUCoVvQj4x2fGAFMof1Wnk9/fMVUi22cxFUft6ipsTUPeI/aWzfhdr7zPWBKy8QSyskxFiEpEYAwYWNMhavKtKI5v2LzEHPJE='),
	('MKpVtHw7HsRuZuybmgdP-', 'xzZIwz9bjtlvStda', 12, '2027-01-05T15:00:35.006Z', 'c49d4dccb88496978eb37701', 'yaZsaaxfP3wkJzFm', 'AFOOdZWlNEmt0hbK', '3861f078.G68fvAALIMxgDCcTncTiKZDslRvAfzplmbT/544csF06SKUm/2t13BlXZZGz9Qd0Z1A8itckH5nncGmxX4stHgujxpd4U2sbmX669d79uewtmRolcCrZN4m0J1HMmNFc0G/PnZ/rd9ZK9vSsLpZbEsa4M3f+EKgXi+4RDLPqdtmVb0hmTJ7BbFhDUSMBjTI1ZT1EDMiBPkxyUgfeUS1yd5Dk7+JN071OmatoaiSAiGemnnkj1rBnhSDbY/+aTyRfpuoHieVyNSI2AdI9Th25H8+lKE44i7sIY7dJtjjUUjancZ86/tX2vAYlSaPDFhbDdhNA1j6WpDMXM/rpRSmuLTEAq5H9kMkvu7YzBB04iAgLUGIag+O5qTF2VgrUSAKsp0fRxLQJAIO0DBAou0W7bjNweUrffOlrIwIIst7wo10DyS81+sBmUNxT26Dm/0kduE6BP2VzPBHJJJOlmgm28ZT/DzRatOjxI0AV0LeTVAa2nDoLvnKufC9UW8D8rZ2rexuemwiYvkY='),
	('MKpVtHw7HsRuZuybmgdP-', 'xsy4FsJ9OcH1iaBU', 13, '2027-01-05T15:00:45.000Z', 'c49d4dccb88496978eb37701', 'iO08kI9eKFo5M7dl', 'axzCSdOTTHdGO5N6', '3861f078.0CgmJvuCVsQRdM0JZQ0V8MJLp62feumYbuzOv+SfZcB6lhG16kpkXKZ7ueHw5xOYcTt/at3Btulfa5JI9E2alcN2pZAw6oaLIFFEHX4FKAgc1Lsgm1dLICOyPghhlvfLiMj5lCnZ9s9XcKUVous5/hmhRPdLBocnasYzMO8cfIKABIPNyOMi28BR6KwFMKA1yoYUq42kLizp456O/+xThPoqICxJPF6MP0GYIQ4xRz2Kox8mwvWX9y4xBfEu0B1A1mPHZgdOASiKhd5GPHip/ze0joGgCgjcFjbrWBUixwvwnngJ81l4KsDshZZMA0rUxrjHQ6ljU+/g5nliLA4y43vfcM7CsYOdG1dnIRNSvKFC5WqgEBwiRsVojhkMIWapt77fIlJB2WsNHPXXKJUt6yhGyG+G800rtg8R5usziFkMvpwZLGNCuSqnsccip64shnDc3X7vgAhIUT/Bk6M5t1mk9Fr6Y4FY24rCdERl9tX0MA1iFma1WXiC3p9kPQVebaUNVcnlaMWeGxb1+7ysclYbXig9JC9Ivwj6zw7hTEoFly+zpQ=='),
	('MKpVtHw7HsRuZuybmgdP-', 'uQBPGwOcWMJHuKQl', 14, '2027-01-05T15:00:45.001Z', 'c49d4dccb88496978eb37701', 'iO08kI9eKFo5M7dl', 'axzCSdOTTHdGO5N6', '3861f078.Ua4MoaRtl+k0FKmZZ/hM02wTH93RdYEGRQ8aF5NKsdu4rO4isrhg6nguWRYo4/1JJQD8Oki1gRW8PWy1EgykPl9/RLOhiCCj0UAvsTG5r30MqoP6fOO8fJoqECpzlKIrDtLzqomzVNt/WQk/pNCWAhidig1dY/N8HXcxUfLYNUBjgW+8saUrglqTh9KEbx4uTsM3ym0QLnM35x4FfWnvJWh4wOKn/49rFfEJJje/wfd/pdWxL2A45LJ83d+eBOp92NTj5bLmlmOv8DMIqiW3u1uqp74IxO9GcLiEIglVttd6cXk6lRkX0rqnEyMn6QKDGxdTR9PJmScrm6iBGP0k6OXXM7rRfDeKTWGPQ5vlsBy9CqiQepkw0SwE6wWU5uiO9n6JFpb3f+JXTsil3ksFvdgnHvGluhyqyt4Bd4S8pXRC3eSaWPuUrnr7TdnYC4NCgBZ7DrRdd9b9hjhm1BJBVyQAAy3tBSzEjfdCzqX5qqDdxCGOV1ynmU/6xViEsXld7uQDOgZ/kjId+IYXcE+FhDCCdKIxf+YwfqkcTsLG72+JVrl6f2Q+xt4bXM9muTg275bIOg=='),
	('MKpVtHw7HsRuZuybmgdP-', 'xxREWhWBMcnTDmpb', 15, '2027-01-05T15:00:45.002Z', 'c49d4dccb88496978eb37701', 'yaZsaaxfP3wkJzFm', 'AFOOdZWlNEmt0hbK', '3861f078.L7B8yOZieAPkrwNHENoDxs/p1ZI7VXBmkitS9vhasSWYm4TWmYj+CKsKIk/9BWug5ZsE7nZy7JKAn2weOiZtIUbAeJgGyEEuXM0wajrpzDMfXKSeixrFb/uCQibY14l+JRpPUGHkI1Ya8QlxnSkS2Kctd1FVbCgZ32StNSMGNeggxZcj4X834llswpayEqVfTufyEUPUf15V3vNGvQNx70ScNK6or0tUJ2s3vDym2Gjvw0cerorPQQgn/GUoMqOT9oJWSQT4XQeSRwm+IG59CEh2qq3UFyUTqLNCJNWPlmK6ISKRDZdQAwpuF8H+Tweu9yW6JYntYBCF/Yo77fIp4a7ca/r6GMigumUuAmpfhK1OxhKbOuuJ3Enqoej6rZqZ+xdl6tKbbqZzJSKjPsRHoeUCRrHfGBSWxcOOluKSGvwN9rqn7por/pUR234bZ2CsZ1h6+eIg1A9tT3HU/L1+/beRHWu/phgyEWKGNH8jNAhcoNY4IPBcFGEgyGuZjox7yw8Whowoz+iYUUx6m6ut4hRGmH2cmHUsO1hWxhp5SrlJvHUv1bMXlg=='),
	('MKpVtHw7HsRuZuybmgdP-', '1iEeyEtWuLWPXAhM', 16, '2027-01-05T15:00:45.003Z', 'c49d4dccb88496978eb37701', 'iO08kI9eKFo5M7dl', 'e4IXRdJdyQZvqy3D', '3861f078.9DkcsrGFScRyUCEa1W3Y4gn8oTzfMzzyOiOgJBGOqJSYLlXGLEd3LUMp9zfEylW6QZrwDOLWqN6/EDxnrBslxQM91d6iNmAb7118hCJGLpcY1eNWXhwXAc1xwiPtc1j5Bf2m3+NhCWiWKJamnhgamFFSTVoZ/+pQA7mVjz1KVFtlCQStkaQrI/8QOSnjp9vGoUVtDaJkS6ioLQM4tL+scIy8UO5htcvlamDwGEAYsZlcccKKRCI7JbebJCoF55Z3/dEM1zq1+sS4wsF20Y0t6fsTS6U30QQSJSYJ2+YecpF3UKVgPOghiHpmGNn3ZjCFVRMbgkWPA/dS9Dpicfq6bMQgdn9dTm++XK0fkarSyM9U8jsXM2lBV2Pg8KAjLLRtj9Tb8nkvipgDf0AjB2iKnuHttJAZhBSaIIWGb2XGHILuQcdH+BLxN9fv9SoQ/NBxeDwP/w6Yfao/Xr6RZTQm8yv9XzPXUI7f10+FbOvlN39zQ4YEcg8LYItlGtxV9+WO+hzoBZ7pDks='),
	('MKpVtHw7HsRuZuybmgdP-', 'j4NYQiYR4lQLRyMy', 17, '2027-01-05T15:00:45.004Z', 'c49d4dccb88496978eb37701', 'iO08kI9eKFo5M7dl', 'e4IXRdJdyQZvqy3D', '3861f078.+YstOIGAelwmNkrosy7u9Sk0MLkg6Mm0i1LI61A1djCbv4bFSH2VJma66rAj93VxlSMuizelm6ucDWyPK2eAXWetmKmKv87MTLGvsKK5rk9qb2n88OkXa8psTR8zmuhUWypVS15MiPTQ0OnFViGdTi5hYa4NknIwtDjVTod5VaD+wGNRCe14KKYjNS2RlXL3oYvm0xJzQIf6oNerIsfbC3+v/FE8mkf95QtxP7lWrpQhT+NDobNoM7e9DwXOB/a06Szrfs40l+clW4AZQmc46eJMXg3N5rPRObZbFnPr1u/HC8d5qT6p9VGcRyKQ621Z9pfwRVxqszGmooxnuCvziTuJOiPWIlrK5U/YoqNXUzL/DsdQulWrRzZYSu0XprArNmVjfWJq5hVVSDBZEDf3RmQNpyvXpHkpbVBI01p6MkQknVFxHBLUBlFjdqVTohiPoRuJMhVQ7lbXudMGoBdcGTyQrPl21ruT2Ge38KYh9BtWJJE2FLpgWj/TaMeF339I+nxafkZwJ+cmD+zxu3kMun0aFShNoEAocNLMhCuCq2eq'),
	('MKpVtHw7HsRuZuybmgdP-', 'JsNMwiWSiorws7cb', 18, '2027-01-05T15:00:45.005Z', 'c49d4dccb88496978eb37701', 'yaZsaaxfP3wkJzFm', 'swed5Lk2P57GfipE', '3861f078.s4LBzW9CGfmUs5XmkPo07jWNvIbA21GYZrdDneXwYzKpkk0gCcy2ivI2+ow7MaqdLIdXwZQn++rNGQZXiNtL3zL3yDOKYXNz+/2RrB826ZK0jX/heYTNEhGyJBGjnbdhUaP+/L1dVPZwOq4KRq6tdoyQvzYJI9I0yiRthVLaUg8bKHbd/wxlxTY/tQ+CVZ36OCdHLK7i/YEATwJk3hHmuOt7wqzl4vvKYzjIB64C+TKMQ1+ZtoH/yon+e/+P4mkxZo5uxpEimzhz+McDnyNJDKaxcC/MQaCmTlaKxnr5lVycKMiMVPHxY55ttd/Dpk7clA0h0iQtaH46YPXTlH5SnB6HF6Gcsqkb/7aTAN/swr3buZ/Sqr2icL7Hm7GCRr0QjEoCMoBWl6+CLSIs8sGfqgc4J4ASR/1wVaGkCqj/LoahSI5Ii7j3D9t9K/9Cx1fqumH98nVhnQGd7idggKPJATtoNPdfVF3Th2toZ92Vl1e9utzLCnHB7XlhV77DeJOC4Yhk//hg6GU='),
	('MKpVtHw7HsRuZuybmgdP-', '9X4nBKRSqqbDurBD', 19, '2027-01-05T15:00:45.006Z', 'c49d4dccb88496978eb37701', 'yaZsaaxfP3wkJzFm', 'swed5Lk2P57GfipE', '3861f078.W3JEmTHmvMNyvhPJPDLUw1GtGVZttq93zcsIURN4Iyn0ZciV44stZ+lP2Lq63Zemi978AAV+5EmJR7BIGFyfqKbhmQo8+WLn6p7mOC8gC5Qz+KHBXyfvoATA3/lx8hDVTlpRnhIPpmLtvLTnHPq27lM/VyzvHWOp61H/Q2hAyHsGk27+YiIRGlgkHMiY4+QGJbbVV9w/uSEupoWd7XWaQqGvgjxhE4krkBba7zTsMKoLQMKlORsGP/CFN2YtxA98l/mUReibV17dAetuYV4qaonoLyJdq5IS4jwSHuJqjQeaP0MVfbChJIJ8eAXOWX3Z+dp4IlgXtBoIi2ZEqhXESyHQen15V/xkUwqsWeQo95gcQItRu98fWggABNy6qGhqXuQ1BSuw2u7dlVIkT9JcYlCqvoC2MR76jwdul06f28XDKjXsTCVlbxZWIvmqfDG8pSZcKriqLefnzWmVn9CeVjHUUNhPPw5ydOgin8yZe+2BKR1kPKMk8ExpFGT6'),
	('MKpVtHw7HsRuZuybmgdP-', 'RT9ThNDYHIVCZNGh', 25, '2027-01-05T15:01:21.000Z', 'GiiEq__Lf6v28jMJfr46u', 'iO08kI9eKFo5M7dl', 'axzCSdOTTHdGO5N6', '3861f078.bSpdNcfvOsnQcYOzxJ+YdfTaSEbp3ntO7liebcYI1MBqHSj16XSjUAYbL2B0jBkVN3XIKQ9JwuqK0Dn3JM7RYK2nD8Ry3XkyykyIPEQnyo1hrpjVEVyJv6AAcNn4wkntLdsh1hn7ZKUX739jlTgA6ia6VkobCu8tfHudri0AMp6l1Gee3y6faUXO44Vycq0kB4piB1RH2piq7naAVfAs6R4Ze2hX50kwZ6vk/8GvexzLVglfrpdIueT7MtIVs9dD2erLbhoILcdgTZJDqBc2qaptiZ0NcbOi1QxAdKB1v/ZnxBWHPlyVfyWQRDRsvjkkIOO0X66BkDwfLDM4LyB4b45198MzNho1WUnBvOTAdUFlEelPMy1O360bOvLm/mLvPsYKIjf14VrBTzzm7ip1F3EpJjrey/r48d1JowgwMRTUGjj8w5InVLqnZ0efWtZDIOgVosHH9nUTOJQDa0sRBvWztTu39bhKnxS2ej06CvXkcDWKu2WFBZL/Jrbpa0tu3XgFIZrmzVLYt3mUxujOKKsQVSNnCJFrQZ4cDp5kTZcO+7oiXkto18nuyBbL2ir9l7jOQxc/CJjramZkcy+TgZ4='),
	('MKpVtHw7HsRuZuybmgdP-', 'CwE0sBDlW4aGnv9P', 20, '2027-01-05T15:00:48.000Z', 'GiiEq__Lf6v28jMJfr46u', 'iO08kI9eKFo5M7dl', 'axzCSdOTTHdGO5N6', '3861f078.ynZKky7agYVB17CFGFVQgQmyFLsl095MXI3scseI30evES+jzPjQRvzpsAGVjUq2NZtUOU++qPX43/kzycl3MazLws+bnYAiN8ysiPcUMdLnDMwkX0NP0LAwk87+MQprH07AgrPawtdRpTHS1iQWTgcNCQi5P9bHfdkz065hkTekcggyShGYKM0GXsEiradO7LDhDQtk1vHcyAQQNYjePQQqi30bdlCSTlVT/jelPSHE7HaQnv+gWnm3riKO9RIAGUsmlMuXdV0cKQ3tprQGNmPsSITO3pOGg75pJUbs9H61KdEquIxKgnlDtI4WnNhuYWiR9kePp6qiSy+FakJB6+Nwrvmw7w0Ac9jMcpHwOhv4nt86tIUsx3ilM6JZQakiIGMstGbBNrX3iAWZSJIIpxSWPGnLlC3Db7U1JCHN4OWyQtcRHCSSsMIAIsc6+V5TZ5UDRj2zYct4KwJufUl2oaZN7VK6ZAcxrHNLzcKpTZ8QDY2rn7yQJiGiQotSX+bXLe+e7JHtn23nNhQlhnQwWVW4HgaibyyI3BsK1yqaqW1DUts1k9RWzBjlGE0/VeNSudLi6sEDSgvJl1s1t+H6TJI='),
	('MKpVtHw7HsRuZuybmgdP-', 'UpAlzfQfYH1dFFso', 21, '2027-01-05T15:01:04.000Z', 'c49d4dccb88496978eb37701', NULL, NULL, '3861f078.Y1mpCLX0plg/5s2USdXs0ATy06qRhpR74mop98KBxqPZLyuIUIU7bFM5VQl5BRTX8lIxFrD1XHY/iBKYO8C2H/0araONRZwTJkA00CzwLYbBgHini4+M7LzXatxqLAzRR8DrxrmUulkAK4XrKnoTwamHDUjnKFUlrD2YL2x3BIMppbUaYB8Wo0jeQ/gPlmbO0xhTVDz7ZOpAJNyHpykyOlp5KM3i7shBRE0EPcoDr+uWYzyQSlDwTas0SaWpSp4EABvaghGecyFT/5109T3qxVdl8zxXxq6iRTuctPu9x8zTR00Mq4WGE2VV+DcN26lJtV9inN/20DTwWEhVX6AAUs6WXUL/wamjAISArAy0T/ftY05p7mq81K99+jqvaY+FCmO7I1mXvCw7YDtq5b4uh7OEJdyC5eCE9zaSfXNnbFnhMNPlJEbtW85b4Y2lpUQEDOSBYHheBQ6gDoSU8RD3iv3kbr0ZbE50fCt2');
INSERT INTO public.businesses VALUES
	('MKpVtHw7HsRuZuybmgdP-', 25, NULL);
INSERT INTO public.devices VALUES
	('MKpVtHw7HsRuZuybmgdP-', 'CSQH6aYmsz8HQ6vo', 'c49d4dccb88496978eb37701', '1CF3z7tXcTBjRn7wrM40', '8FQ2', '3861f078.TlWhVsznN4JOWsYc0rOGZ+VmCVWwQ1v+H4cDLK25kOLcqJIA1LqxtaVqXlDt6dWVv7w=', '2027-01-05 15:00:32+00'),
	('MKpVtHw7HsRuZuybmgdP-', 'zPS0TvpXA4gMd4e4', 'GiiEq__Lf6v28jMJfr46u', 'CaDuEsQNm0gJtF-iVCQR', '3D2S', '3861f078.W8XXE4b++Hud33Zh5d9Q9ge9nlHe6FJD4ylZTUN2JGhsRKJe/C9hFeFLLnyrcEwT74o=', '2027-01-05 15:00:34+00');
INSERT INTO public.media VALUES
	('MKpVtHw7HsRuZuybmgdP-', 'z1qmIzllnqmKSV2r', 'image/png', 'GiiEq__Lf6v28jMJfr46u', '3861f078.GKKYKhljUpDVSQmMqX5kvwLKwYESRn995uwaShUJ22TQfNYYMM9eiiu0nDZ0a6g8uxcrvG7KuIxPMOnGBJu+1f19qoyQuUK98y17DjydGbDiX7/qpdROSsnKgs3AhEHPbIlAF6ssfnkFCAY=');
INSERT INTO public.members VALUES
	('MKpVtHw7HsRuZuybmgdP-', 'c49d4dccb88496978eb37701', 'nZeZCoQzvYh_FB9Cvm1fA', 'b4xwsaYDvYVawpc--nqGcins9iLvyCE84IR1yJzmt8g', NULL),
	('MKpVtHw7HsRuZuybmgdP-', 'GiiEq__Lf6v28jMJfr46u', 'rYJidp6XPeBh_kRFKX4t3', 'Ceg6oir-BBCHlQ0Bw-hyXjY1KhRByz6_jLxwaYKZSx8', NULL);
INSERT INTO public.records VALUES
	('MKpVtHw7HsRuZuybmgdP-', 'member', 'c49d4dccb88496978eb37701', 2, NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, '3861f078.VLae+Iudk2dPYxY9MQ693p1wN5FAQIe0qOhtUjo2YIIHzSRAquq8hgq6/sFyYUrEqJwELlr5d57Qau2qwF/pf2Fjx0rpjWtlNYcBnCb/ZAR/oHhyxmwJPzc3AXFrdkeCeir72g3HtwAwHokSsvcydUpLERCLiYakWdVbQB+SEifFI4GHFeofvi1apv7JpYxMrktVgL5W1DKjAM5/IiFX2dCoVQb5WtIk91XAkG77kQ37NnHfgLaY7LWiwc0U1mR5jpDQcZFUixeYeLV3SC4pvpSfQB4='),
	('MKpVtHw7HsRuZuybmgdP-', 'business', 'MKpVtHw7HsRuZuybmgdP-', 3, NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, '3861f078.3U+2ektYX7PURRMIbdMLClAGBdEtI1MqKwpgJx9UeV4/Mgf4SguYetDuZBHzWlcg5P8c5v4ddCNcPHiwbcQC4P7asDTKJ20q7Ia83+a6BV9NTZxZ64g/hRnj552mWXSPqrWeTn16sE5mSaN70Ie0pVtrItGSSCIA8JQOOrk+yyek6nk7fCfheHC/6SOSQqss4muUgLedqmDHC6aSs0alXiCP/rLh6aJ+tteaKqy8wVU6iuo38OzFr0j9b7oVjBH+v0eEjT0lelOlCXzKo+av6A3jXlzLUbBxlQUbBx42xdC62htzWBGA1J0ATq2xtW+n3EYcsZkuplPgmFT13yz388UD6tnR/EQNpSm2R+8G6jTSy+XYtLaZNujFBImE6Ip2+NLHamzXNbYhtJECWQXhtL9tjlmbNQ7hdwM4XXqoLbHUb/l3xcrG1OQWX2eh/Q=='),
	('MKpVtHw7HsRuZuybmgdP-', 'area', 'Atnmdda2pNceoWJ6', 6, 'Atnmdda2pNceoWJ6', NULL, NULL, NULL, NULL, NULL, NULL, false, '3861f078.xZ5hG2L0GmIXwb/+G71Bhw4iLzvDwANs2dCE1j3qjwhy3gmWr4OB/xnswRPztJBQNNkcDSYqRY0CwW4BBgE4o6bMYI6AD1V8gfTz00T4Jzdid1KUfzOT1EbDPsFieQ=='),
	('MKpVtHw7HsRuZuybmgdP-', 'area', 'LFpbNq9vEjL3ppW1', 7, 'LFpbNq9vEjL3ppW1', NULL, NULL, NULL, NULL, NULL, NULL, false, '3861f078.r2am0FVBpRHChE8AV0rzi1ifJHQV/aoJWZBBzd6nslIFap6VoYJvckaFCXH8ZNtduwkJZG4gQ7XC99SzE6IAi4ZElq4qTDfXv4tslPXZVfShwxPXNihBu9cCA9P9cg=='),
	('MKpVtHw7HsRuZuybmgdP-', 'client', 'iO08kI9eKFo5M7dl', 9, 'Atnmdda2pNceoWJ6', NULL, NULL, NULL, NULL, NULL, 9, false, '3861f078.UZ/tSCnIxrZQWl2xw8/l+x9gM9g9XzlNQyND6Te42V+ST4WAbNtvjo8EfrurbejznhqddhBKCv+GHyYT83uIg/L7QNuaeBrLD1aVs0dajHd70wypGiJdCR0E++/gZAcS2Cr29PlNONuAI0XlWzNNOiznEg0+swL0PEbi9LRTpnbW1pq2VOnf7YHP3ZXd7BM3FJGSGmZiw2/9gwYNW2CtvZGvDZaSfBHt+m4jpiiJQrDjJUJ+jyzJAEdsOMQJfqOhzyS/RyHn0aT3dQp59AZmwuLioeBWpPk3KKz6Xw=='),
	('MKpVtHw7HsRuZuybmgdP-', 'client', 'yaZsaaxfP3wkJzFm', 10, 'LFpbNq9vEjL3ppW1', NULL, NULL, NULL, NULL, NULL, 10, false, '3861f078.0HuwHgbpyzzStXbcovq2mpiffCt8e8N8dxrrPwt58Wm9yhin3haHA09XqS07EEKB2S0WYC91n9+hLp0Z4MYnKZoMCDvP8/izGjJ5mMlF9A3jdhA9Gy3jBKzgh/WEyHV/v9elzl8x/p4U4yaOlFc8jCqf4NtLGlStykMsb/igH64ln7tTGhJcOoEdd/XnsFBAtwfRo7Lkv817OAZPak46pAHukv8LJ8+pQ5fQaheu9gLoVsfO37P0kwItxQsgO3PqaBw12XPztMjTLDh7CfnUgiMLdEdhFU7uh9mZlg=='),
	('MKpVtHw7HsRuZuybmgdP-', 'loan', 'axzCSdOTTHdGO5N6', 11, 'Atnmdda2pNceoWJ6', 'c49d4dccb88496978eb37701', 'iO08kI9eKFo5M7dl', NULL, NULL, NULL, 11, false, '{"type":"loan","id":"axzCSdOTTHdGO5N6","clientId":"iO08kI9eKFo5M7dl","terms":{"principal":100000,"ratePct":"1","ratePeriod":"day","method":"flat","frequency":"daily","count":10,"startDate":"2027-01-04","skipHolidays":false},"dueDates":["2027-01-05","2027-01-06","2027-01-07","2027-01-08","2027-01-09","2027-01-10","2027-01-11","2027-01-12","2027-01-13","2027-01-14"],"revision":0,"createdBy":"c49d4dccb88496978eb37701","createdAt":"2027-01-05T15:00:35.005Z","handedOver":{"memberId":"c49d4dccb88496978eb37701","day":"2027-01-05","tender":"cash"}}'),
	('MKpVtHw7HsRuZuybmgdP-', 'entry', 'xsy4FsJ9OcH1iaBU', 13, 'Atnmdda2pNceoWJ6', 'c49d4dccb88496978eb37701', NULL, 'axzCSdOTTHdGO5N6', NULL, NULL, NULL, false, '3861f078.ctw/wTEimcSdGdt2u89n0RSiSp7XgdW6qLMhkxUt8DkOqYc63oT7YLLMoJDC8OfbuuD/P4Yt8yLfJPdxZL6PDzggMVeed2SHEkJabt7hKUTBDXKkiwXSUyTCEUomxJlVEHx3F5FrTMOmG07sPgAkwACTdn2g4m0buUQBxnNYW7ZvRPdzqNd5u72Ww9RkomBnMU7sYuFMumWZ+m5TVOhbMIdp5RBqcMVF6LH5qcT494fJ0jDCihN0J+pn5oDr1BWaQ5g6RNOrzijKTHM87lvg9SfOki6Ld+Tl5nkzS55kHgeadER3ghYEGoT5dgUIzDjASmZdw1+d6L3BkPvFWOCAisTspalt73QfSB+ytZJ+0hgogNtffk6IfMWFTgT2PP9lK/X8DhZzKv1IQmiAb06yNgnva17GK9w+kc7L7MWotswrqYHHslHVnvTZ9TNuqtXy1v6xJMxnqVmfUg6rwfSlf/qAyXgagPuGaFgE2W4jd9RvNsAoYwJtCuaNjf7NH66sFGwetRWsKRxv9qIXKeioQ/N+uEkPhlIhUYPVzanL5gODYNiHn6QNFuTNnexGyfxxmOrtTB3/QAh7XMJhAKe/ySLtWJCOQ/q5Mwz9kPn3yrjfvuuUiXZZQ0h18+lJ3uv4gvTMxXnsR+u6WD1JagE2XhNWBO+LGUIYIEncxQwXG3vQBMkXja71wQbpQ9X/TfHbvo+c0CPq1qWg6yuh72Kx05ovk86glM6N2pov7tQVlZAzHiFzVHODjfvFQcK6lHTiE5xvjuR8vsqWppjHJ974S4gNLJjN/kwRi1Wtea4ZISAOMYem/hc='),
	('MKpVtHw7HsRuZuybmgdP-', 'entry', 'xxREWhWBMcnTDmpb', 14, 'LFpbNq9vEjL3ppW1', 'c49d4dccb88496978eb37701', NULL, 'AFOOdZWlNEmt0hbK', NULL, NULL, NULL, false, '["xxREWhWBMcnTDmpb","AFOOdZWlNEmt0hbK","c49d4dccb88496978eb37701",null,"8FQ2","both","cash",110000,0,0,0,1,null,null,null,20823,null,0,2,54045002]'),
	('MKpVtHw7HsRuZuybmgdP-', 'loan', 'e4IXRdJdyQZvqy3D', 15, 'Atnmdda2pNceoWJ6', 'c49d4dccb88496978eb37701', 'iO08kI9eKFo5M7dl', NULL, NULL, NULL, 15, false, '{"type":"loan","id":"e4IXRdJdyQZvqy3D","clientId":"iO08kI9eKFo5M7dl","terms":{"principal":50000,"ratePct":"1","ratePeriod":"day","method":"flat","frequency":"daily","count":10,"startDate":"2027-01-04","skipHolidays":false},"dueDates":["2027-01-05","2027-01-06","2027-01-07","2027-01-08","2027-01-09","2027-01-10","2027-01-11","2027-01-12","2027-01-13","2027-01-14"],"revision":1,"createdBy":"c49d4dccb88496978eb37701","createdAt":"2027-01-05T15:00:45.003Z","handedOver":{"memberId":"c49d4dccb88496978eb37701","day":"2027-01-05","tender":"cash"}}'),
	('MKpVtHw7HsRuZuybmgdP-', 'loan', 'AFOOdZWlNEmt0hbK', 12, 'LFpbNq9vEjL3ppW1', 'c49d4dccb88496978eb37701', 'yaZsaaxfP3wkJzFm', NULL, NULL, NULL, NULL, false, '{"type":"loan","id":"AFOOdZWlNEmt0hbK","clientId":"yaZsaaxfP3wkJzFm","terms":{"principal":100000,"ratePct":"1","ratePeriod":"day","method":"flat","frequency":"daily","count":10,"startDate":"2027-01-04","skipHolidays":false},"dueDates":["2027-01-05","2027-01-06","2027-01-07","2027-01-08","2027-01-09","2027-01-10","2027-01-11","2027-01-12","2027-01-13","2027-01-14"],"revision":0,"createdBy":"c49d4dccb88496978eb37701","createdAt":"2027-01-05T15:00:35.006Z","handedOver":{"memberId":"c49d4dccb88496978eb37701","day":"2027-01-05","tender":"cash"}}'),
	('MKpVtHw7HsRuZuybmgdP-', 'entry', 'CwE0sBDlW4aGnv9P', 20, 'Atnmdda2pNceoWJ6', 'GiiEq__Lf6v28jMJfr46u', NULL, 'axzCSdOTTHdGO5N6', NULL, 'z1qmIzllnqmKSV2r', NULL, false, '3861f078.u9/s3CyNhrthGPfymmpTfmwawzohejIFhCJ0b7ukPnrcgzjWL2BklM1gTJY6mEMEkbsPekPjst2gMXiMU5hwXGXIy8s7BwvNhVqk2nKkCRWAZ3zaqJUvitSqj3nhuVqHgGqm9ZmnGFZsoQaWY2xvPU/lZ0A5n4oDzDiaCPoQJoZUleC1oSzheyOwsyeR8eQYYUYsUXmcE5Zq8y75GSNtk9OYP3MNNi6bhL6keMlfmh3zC8Ljt4QYdrvBW5VooiIq9kToQqYmeTbuwcc6ZfIhvOtluSYxBuOv26ZkLCYXUNQg'),
	('MKpVtHw7HsRuZuybmgdP-', 'member', 'GiiEq__Lf6v28jMJfr46u', 21, NULL, NULL, NULL, NULL, NULL, NULL, NULL, false, '3861f078.Fq3wj2yySYXsfJhwjatXdvJlPMXrBR6jdXA//ulN7LuBkCY0I83V7Ns6EYkQ02mFfJ3JQvNrNfF3yrftoTTRICrxAgh2uHPxzPhtLTr9ivU1b2NdKEukZQSks5fQnM4yQM6ppRO5TOhU0OnbV9ZCnvkkbP6WZyKbCYagTvPstNXe972Fuzytzf0viPu+jmfQXtEaEVe1hBOOz/lB3BQ9OWvn6ItVN4QOZ/qDay2JPMCz+jeH6Qgl34kPenTXqir/7TGFZVeQNAjAYmnV+Tn0LnK6H5AdL7+8ECPpg/zZA3VXTk4cbUJrbjfc4aG/OSTuiEx/h3RbKE3w74tLmKF18xtH'),
	('MKpVtHw7HsRuZuybmgdP-', 'loan', 'swed5Lk2P57GfipE', 16, 'LFpbNq9vEjL3ppW1', 'c49d4dccb88496978eb37701', 'yaZsaaxfP3wkJzFm', NULL, NULL, NULL, NULL, false, '{"type":"loan","id":"swed5Lk2P57GfipE","clientId":"yaZsaaxfP3wkJzFm","terms":{"principal":100000,"ratePct":"1","ratePeriod":"day","method":"flat","frequency":"daily","count":10,"startDate":"2027-01-04","skipHolidays":false},"dueDates":["2027-01-05","2027-01-06","2027-01-07","2027-01-08","2027-01-09","2027-01-10","2027-01-11","2027-01-12","2027-01-13","2027-01-14"],"revision":0,"createdBy":"c49d4dccb88496978eb37701","createdAt":"2027-01-05T15:00:45.005Z","handedOver":{"memberId":"c49d4dccb88496978eb37701","day":"2027-01-05","tender":"cash"},"deletedAt":"2027-01-05T15:00:45.006Z"}'),
	('MKpVtHw7HsRuZuybmgdP-', 'held', 'RSeT1yNG8RQX9usW', 22, NULL, 'GiiEq__Lf6v28jMJfr46u', NULL, NULL, NULL, NULL, 22, false, '3861f078.s8joVuL8l45sxROYD9p7k9fUk8wyxOQaq3yZpR9Cwl83P3X920JpiVnBGo8XmDIG0sDj9lntmQNMnqq8uEiGAL6fjdauOJGHJ8hqekU+iI3rpG3HIGYzXTXl/b3pqCKRsSUkeb73e/LhpsRUhDrnm50o/D+F46Rv06pRP1rAvnXFqR1+rNxNsIZbZ0VMGaal6WQfTACPswqdbBGn2tpXDVwsriZ2FhZdjg26rdMEriZiB7dJo+TpeqJZnkmttnf3SIWKooG/NGCiZEZWSknZnr+7/9Il1+xfDdJdzbvvjpq1xpmc2FA/OCO82/oD3B6HCxt/gALIKOM/ya+gt1c86GNsfzM2bOT0yy0o1cDuPCQeB1wQPXDYIozRG3Yn1xA7YHtMmrRswBD735gqjtrSj/K1hgRh40SC+mAq2ppn615X6fJwZRNtKDMQFCLe9jQAFUhFtti04xC/lPTPenkMd23PoEtGj+h3Tdxf1VCE88prbCZU7pPVmyyvm0JghE4ijtVkEkijPfr7NwopBkvRTMfOXUdfb4xQApu9SqSClykGmJ5/qw82hUc6rJJtP9SLeZAurBZmGa3gIHfVhpz/uFKptvoGhitX6EfbZSPiHS3mDt1tSVC5k/6/PEtjThvEPoAYZDRjC7o7m6CBD9Wymzw96879dvqsUBm7l3+3NLT6sbNQWbGe98ltVl79a5d8Hy62dIW/E6nEqwuBwIOzbghrPA3T42TZ0a+TzjEuLGFHd9Q7FpcpSn2FUCvBgdkUbWdMOVyIWu4Hc1IdSBSi6f6AZPKPgC1ZDPV1sIKwF9z05yskLUnRT6WS+hjyvW3p1LlFEHDOvH9hwGeSIuplOkoWbOWxcsjwcDdlFkLBXtIZNS7InW6RFCKp97vMgQcjNVxHUnu7/jYECG9KEb/DN5TTUng6lSfp0bXU3OroPBjUla6zCLiNadad5Z0+QpeyYf9nVxsSKxLm02OZZDCIlXkMXIhEf1k2Nod80RpMKs4lAojKXHNoyKmlzviEPcTImruViI0TnsLlqtZ7'),
	('MKpVtHw7HsRuZuybmgdP-', 'notice', '5b979f6d8f468400f0b31a20', 23, NULL, 'GiiEq__Lf6v28jMJfr46u', NULL, NULL, NULL, NULL, NULL, false, '3861f078.6uOA+/Fr2HKm8izeoqoEAFpWBo2BkWbnIDmSYF0Jwj27x+iPzHpcEfi5P6y1VfOMWJRlk0fmy61jIG9hkrkc0t95hV4GnxaSnSU8BfOfSrqmJrzrgZMa2xIT6B4NVA0/0JV/wAQ0ckOS7K0zD4aRqcwWlx9Xu7wDi/gDQjiMkaJ86NTUI3SC+nJBIxZRQEZk/qSQFuEDBCa35rvALbnA+b0XheqR2rksHlTCrenoDTerekPDHJZ4Ky+0VO3hOi9Qd1chVLDjTC6jTZfQiqN6lYx1gWRY4catg8qOyXq86aa0s62T+Wtk6MIQKpyurmpDW6MZjEDjCe38dLmSIBZYxxkd/wBQM+KwTI54HjrWaEbECfvnfvsTHYd+f7+mZ8CN9g=='),
	('MKpVtHw7HsRuZuybmgdP-', 'notice', '2f789db9a233d8d60925adde', 24, NULL, 'c49d4dccb88496978eb37701', NULL, NULL, NULL, NULL, NULL, false, '3861f078.olhZu0SXfmRSgZeCJZmKvN6PKbGPMDlgFWaQ9TXPuLdYP5UrDc/X8HnBGS8J90+cClWM4nBPir/IFAqZB66y0xz5La2C386u8hW7saTScHds1BccptQRhhi4+cSXJQp3cOAZUaIzey5paZLAgbc008rDxCC4nd8Me0MPU+lqaS2RADFe7Btphwuclhle/95ZPcuqtMSlkA+54+SllsUXIWGu0OvxcRvJWHUwsRWSmJm8KPQZe8l5iI4dJEeU5VROW2JcH1GR91vslyWj8TzZ5wgVe+iuY7g2ftRggZxodSFR6khZ3h3t9PnF7kBMFaaiJlI2AKVOzH3FaR094HyKed7upc0vjOBIqJlMApB3FDTW+FS7GueYF3oWf1xj0vnG'),
	('MKpVtHw7HsRuZuybmgdP-', 'entry', 'RT9ThNDYHIVCZNGh', 25, 'Atnmdda2pNceoWJ6', 'GiiEq__Lf6v28jMJfr46u', NULL, 'axzCSdOTTHdGO5N6', NULL, NULL, NULL, false, '3861f078.Amify1ggC47Ickl8Sq1g1S10l1vGWugToY3zPBAchZtLrI90Lbrno/cKD6CgnHtUduVSJl61il/gB4mj6P456TA+Vp+8gwk4crdqSK8fAoNKFKLyNzMTPeeG5LI0noo8FYP97Cn6CW1+dCz5JD++uiajRDQ/mU1HcJennFWSodYKMMDNVEMKBY14BYjxftQJQBqHHiQo6cMRohPIyXdZN68TPlL7hOlZGXiujybzCqrn58OhUow1jJxuglHaMqOcwdL7LDPlL6yEBfEwHm4=');
INSERT INTO public.server_state VALUES
	(true, 'gJcZiiY1LDrg0Vl00XzN', '3861f078', NULL, '0.0.0', false, '', '', NULL);
INSERT INTO public.sessions VALUES
	('ODCi40_V_OkBkx52b6Dq', 'nZeZCoQzvYh_FB9Cvm1fA', '8AeYcMcDB0aa5e24MISfJMd-uQgU5fmHf5Rk8lrZiRY', 'wwilPPKk8BVP53cl_Kokb5xgkeL7YABCAK0YCp6zgQ8', 'PmOvwcsTPqYCrggYl1ZhQuRZX-6-UzAmgcmadpG8fXs', NULL, '2027-01-05 16:00:09+00', '2028-01-05 15:00:09+00', false),
	('7AJEAHvDaVuElV8bWw8A', 'rYJidp6XPeBh_kRFKX4t3', '1KuIr7CTz84lOzGWvwgJb9-6xhWY-zgJW7EEr2aR1HI', 'lW5rkxUeyhgdOaVzw7N0IK8S4FvagVhZktMYlRNnggw', 'uzVlRP9n_jhwnHiUqbX1VlGJROsJxUeUtSTwlPgQHss', NULL, '2027-01-05 16:00:20+00', '2028-01-05 15:00:20+00', false),
	('1CF3z7tXcTBjRn7wrM40', 'nZeZCoQzvYh_FB9Cvm1fA', 'dJhRPFFsRDOoUtRn2XA3HqU78tC_6_wrmQGhHOSdj84', 'PMd6As-DSej61Way0f4lOg9Q_tStyGKz7JGw_8UWe-8', 'ynQ4hCOHfn-w3NZQujkfKi1Zwq7ytfFJ0Qb-tIAyz2A', NULL, '2027-01-05 16:00:27+00', '2028-01-05 15:00:27+00', false),
	('CaDuEsQNm0gJtF-iVCQR', 'rYJidp6XPeBh_kRFKX4t3', 'wt0XM-zXwpajhB53BHZa7ovU-rNcBoS0hEWMaXAsRcs', 'pEfNy3CRJ1ijFwB6ElvklghnyvdnXP3nxXW1G-H_4Fk', 'QH_l2wI5zIpVPYJZRTCM2iJaB_PNaM0wy_v9hiuL4UA', NULL, '2027-01-05 16:00:28+00', '2028-01-05 15:00:28+00', false);
INSERT INTO public.users VALUES
	('nZeZCoQzvYh_FB9Cvm1fA', 'b4xwsaYDvYVawpc--nqGcins9iLvyCE84IR1yJzmt8g', '3861f078.Zdu9l5zxNO7nh43coxfei4pq+E5/CYrpTZY3zKAYjPnBftbN3EswjsKOR0pJ/9tGKcXBRD3ZQ3+Z'),
	('rYJidp6XPeBh_kRFKX4t3', 'Ceg6oir-BBCHlQ0Bw-hyXjY1KhRByz6_jLxwaYKZSx8', '3861f078.y3MnK5+JUuuMACSc9wAUUWXWtUN98MkRGsF4xVwtssb85jK6m/IH/lCxKVazznvqfEtBJI+4+6xsE1nKug==');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 2, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.audit
    ADD CONSTRAINT audit_id_business_id_pk PRIMARY KEY (id, business_id);
ALTER TABLE ONLY public.businesses
    ADD CONSTRAINT businesses_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.deleted_businesses
    ADD CONSTRAINT deleted_businesses_pkey PRIMARY KEY (id_hash);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_business_id_id_pk PRIMARY KEY (business_id, id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_by_prefix UNIQUE (business_id, receipt_prefix);
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_business_id_key_pk PRIMARY KEY (business_id, key);
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_business_id_id_pk PRIMARY KEY (business_id, id);
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_by_user UNIQUE (user_id, business_id);
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_pkey PRIMARY KEY (hash);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_id_type_business_id_pk PRIMARY KEY (id, type, business_id);
ALTER TABLE ONLY public.server_state
    ADD CONSTRAINT server_state_pkey PRIMARY KEY (single);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_by_previous_refresh UNIQUE (previous_refresh_hash);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_by_refresh UNIQUE (refresh_hash);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_by_token UNIQUE (token_hash);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (email_digest);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_by_email UNIQUE (email_digest);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX audit_by_client ON public.audit USING btree (client_id) WHERE (client_id IS NOT NULL);
CREATE INDEX audit_by_member ON public.audit USING btree (business_id, member_id, at, stamp) WHERE (stamp > 0);
CREATE INDEX entries_by_loan ON public.records USING btree (loan_id) WHERE (loan_id IS NOT NULL);
CREATE INDEX loans_by_client ON public.records USING btree (client_id) WHERE (client_id IS NOT NULL);
CREATE INDEX members_by_email ON public.members USING btree (email_digest);
CREATE INDEX members_to_invite ON public.members USING btree (invite_at) WHERE (invite_at IS NOT NULL);
CREATE INDEX records_by_media ON public.records USING btree (media_key) WHERE (media_key IS NOT NULL);
CREATE INDEX records_by_stamp ON public.records USING btree (business_id, stamp) WHERE (stamp > 0);
CREATE INDEX records_by_type ON public.records USING btree (business_id, type, id) WHERE (loan_id IS NULL);
CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.media
    ADD CONSTRAINT media_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
