from django.core.files import File

from sootline.jobs.errors import FileTooLargeError


def read_upload(*, file: "File[bytes]", max_bytes: int) -> bytes:
    if file.size > max_bytes:
        raise FileTooLargeError(size_bytes=file.size, max_bytes=max_bytes)
    return b"".join(file.chunks())
