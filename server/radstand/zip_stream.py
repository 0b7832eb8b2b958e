"""The parts of a ZIP archive that is sent while it is written."""

import asyncio
from contextlib import suppress
from pathlib import Path
from zipfile import ZipFile
from zlib import Z_NO_COMPRESSION


class ChunkBuffer:
    """An output without seek, to which ZipFile writes strictly in sequence."""

    def __init__(self) -> None:
        self.chunks: list[bytes] = []

    def write(self, chunk: bytes, /) -> int:
        self.chunks.append(chunk)
        return len(chunk)

    def flush(self) -> None:
        pass

    def close(self) -> None:
        pass

    def pop_bytes(self) -> bytes:
        content = b"".join(self.chunks)
        self.chunks.clear()
        return content


async def add_photo_file(archive: ZipFile, path: Path, entry_name: str) -> None:
    # A user can delete the photo during the download.
    with suppress(FileNotFoundError):
        content = await asyncio.to_thread(path.read_bytes)
        # Not ZIP_STORED: Android's ZipInputStream rejects a stored entry of a streamed archive.
        archive.writestr(entry_name, content, compresslevel=Z_NO_COMPRESSION)
