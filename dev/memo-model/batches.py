"""Converts the lines of printBatches.ts to padded tensors. createExample.ts describes the fields."""

import json
from typing import Any, NamedTuple

import numpy
import torch
from torch import Tensor
from torch.nn.utils.rnn import pad_sequence

PADDING = -1
REFERENCE, ACCEPTED, REJECTED = range(3)
MAX_TITLE_LENGTH = 12


class Candidates(NamedTuple):
    vocabulary_indexes: Tensor
    form_indexes: Tensor
    word_indexes: Tensor
    term_ids: Tensor


class Titles(NamedTuple):
    kinds: Tensor
    style_indexes: Tensor
    term_ids: Tensor


class Batch(NamedTuple):
    vocabulary_indexes: Tensor
    features: Tensor
    labels: Tensor
    marks: Tensor
    saliences: Tensor
    candidates: Candidates
    titles: Titles


def pad_titles(title_lists: list[list[dict[str, Any]]]) -> Titles:
    values = numpy.full((len(title_lists), max(1, *map(len, title_lists)), 2 + MAX_TITLE_LENGTH), PADDING)
    for example_index, titles in enumerate(title_lists):
        for title_index, title in enumerate(titles):
            row = [title["kindIndex"], title["styleIndex"], *title["termIds"][:MAX_TITLE_LENGTH]]
            values[example_index, title_index, :len(row)] = row
    return Titles(*map(torch.from_numpy, [values[..., 0], values[..., 1], values[..., 2:]]))


def parse_batch(line: str) -> Batch:
    examples = json.loads(line)

    def pad_field(name: str, dtype: str = "int64") -> Tensor:
        values = [torch.from_numpy(numpy.array(example[name], dtype)) for example in examples]
        return pad_sequence(values, batch_first=True, padding_value=PADDING)

    return Batch(
        pad_field("vocabularyIndexes"),
        pad_field("features", "float32"),
        pad_field("labels"),
        pad_field("marks"),
        pad_field("saliences", "float32"),
        Candidates(*pad_field("candidates").unbind(2)),
        pad_titles([example["titles"] for example in examples]),
    )
