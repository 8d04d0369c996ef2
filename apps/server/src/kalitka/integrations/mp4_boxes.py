"""Reads the top-level structure of an MP4 file without loading its media."""

import struct
from pathlib import Path

BOX_HEADER = struct.Struct(">I4s")


class InvalidMp4Error(Exception):
    """The file is not the video that it is expected to be."""


def list_box_types(path: Path) -> list[bytes]:
    """Return the top-level box types in order. Raise `InvalidMp4Error` for a truncated file."""
    file_size = path.stat().st_size
    box_types = []
    offset = 0
    with path.open("rb") as file:
        while offset + BOX_HEADER.size <= file_size:
            box_size, box_type = BOX_HEADER.unpack(file.read(BOX_HEADER.size))
            if box_size < BOX_HEADER.size:
                break
            box_types.append(box_type)
            offset = file.seek(offset + box_size)
    if offset != file_size:
        raise InvalidMp4Error(f"Boxes end at offset={offset} in a file of size={file_size}")
    return box_types
