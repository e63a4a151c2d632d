from typing import Any

import environ
from botocore.config import Config


def build_s3_storage_settings(env: environ.Env) -> dict[str, Any]:
    """Return STORAGES for a private bucket. Objects get no ACL, and only the API reads them."""
    client_config = Config(
        connect_timeout=2,
        read_timeout=10,
        # A request holds a database connection while it waits, and clients retry a 503.
        retries={"mode": "standard", "total_max_attempts": 2},
        max_pool_connections=25,
        # Several S3-compatible stores reject the checksum trailers that botocore adds by default.
        request_checksum_calculation="when_required",
        response_checksum_validation="when_required",
    )
    options = {
        "bucket_name": env.str("S3_BUCKET"),
        "endpoint_url": env.str("S3_ENDPOINT_URL"),
        "region_name": env.str("S3_REGION"),
        "access_key": env.str("S3_ACCESS_KEY_ID"),
        "secret_key": env.str("S3_SECRET_ACCESS_KEY"),
        "client_config": client_config,
        # A key is its record's UUID, so a retry replaces what an interrupted request left.
        "file_overwrite": True,
        # A larger object is downloaded to a temporary file. The default has no limit.
        "max_memory_size": 1024 * 1024,
    }
    return {"default": {"BACKEND": "storages.backends.s3.S3Storage", "OPTIONS": options}}
