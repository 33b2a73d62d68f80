"""Fits the memo tagger to the batches that printBatches.ts prints, and prints its weights as JSON."""

import base64
import json
import sys
from typing import Any

import torch
from torch import Tensor, nn
from torch.nn import functional

# A multiple of 3, so that each embedding is a whole number of base64 groups.
EMBEDDING_SIZE = 48
HIDDEN_SIZE = 48
LAYER_COUNT = 2
# The phone skips zero weights, and has no JIT compiler.
SPARSITY = 0.75
PRUNING_END_PROGRESS = 0.65
DROPOUT_RATE = 0.2
UNKNOWN_WORD_RATE = 0.06
LEARNING_RATE = 0.007
WEIGHT_DECAY = 0.05
MAX_TITLE_WORD_COUNT = 14
# Label logits, punctuation logits, and the scores for starting, ending and being inside a title.
OUTPUT_SIZES = [3, 4, 3]
LABEL_LOSS_WEIGHT, MARK_LOSS_WEIGHT, TITLE_LOSS_WEIGHT = 1.0, 0.7, 7.0


class Tagger(nn.Module):
    def __init__(self, glove_vectors: Tensor, frequent_token_count: int, feature_count: int) -> None:
        super().__init__()
        self.glove_vectors = (glove_vectors - glove_vectors.mean(0)) / glove_vectors.std()
        self.glove_projection = nn.Linear(glove_vectors.shape[1], EMBEDDING_SIZE)
        self.frequent_embeddings = nn.Embedding(frequent_token_count + 1, EMBEDDING_SIZE)
        nn.init.normal_(self.frequent_embeddings.weight, std=0.1)
        self.dropout = nn.Dropout(DROPOUT_RATE)
        self.lstm = nn.LSTM(
            EMBEDDING_SIZE + feature_count,
            HIDDEN_SIZE,
            LAYER_COUNT,
            batch_first=True,
            dropout=DROPOUT_RATE,
            bidirectional=True,
        )
        self.output = nn.Linear(2 * HIDDEN_SIZE, sum(OUTPUT_SIZES))

    def embed_words(self, indexes: Tensor) -> Tensor:
        frequent_indexes = indexes * (indexes < self.frequent_embeddings.num_embeddings)
        return self.glove_projection(self.glove_vectors[indexes]) + self.frequent_embeddings(frequent_indexes)

    def forward(self, indexes: Tensor, features: Tensor) -> Tensor:
        embeddings = self.embed_words(indexes * (torch.rand(indexes.shape) > UNKNOWN_WORD_RATE))
        states, _ = self.lstm(torch.cat([self.dropout(embeddings), features], dim=2))
        return self.output(self.dropout(states))


def calculate_title_loss(title_scores: Tensor, titles: list[list[list[int]]]) -> Tensor:
    """Cross-entropy of each example's titles among all of its spans. selectTitleWords.ts scores spans alike."""
    start_scores, end_scores, inside_scores = title_scores.unbind(dim=2)
    inside_sums = inside_scores.cumsum(dim=1)
    padded_end_scores = functional.pad(end_scores + inside_sums, (0, MAX_TITLE_WORD_COUNT - 1), value=-1e4)
    # Indexed by example, first word index, and word count minus 1.
    span_scores = (start_scores + inside_scores - inside_sums).unsqueeze(2) + padded_end_scores.unfold(
        1, MAX_TITLE_WORD_COUNT, 1
    )
    expected_probabilities = torch.zeros_like(span_scores)
    for example_index, spans in enumerate(titles):
        for first_index, last_index in spans:
            if last_index - first_index < MAX_TITLE_WORD_COUNT:
                expected_probabilities[example_index, first_index, last_index - first_index] = 1 / len(spans)
    return functional.cross_entropy(span_scores.flatten(1), expected_probabilities.flatten(1), reduction="sum")


def calculate_loss(tagger: Tagger, batch: list[dict[str, Any]]) -> Tensor:
    def stack_field(name: str) -> Tensor:
        return torch.tensor([example[name] for example in batch])

    def calculate_word_loss(logits: Tensor, field_name: str) -> Tensor:
        return functional.cross_entropy(logits.transpose(1, 2), stack_field(field_name), reduction="sum")

    outputs = tagger(stack_field("vocabularyIndexes"), stack_field("features"))
    label_logits, mark_logits, title_scores = outputs.split(OUTPUT_SIZES, dim=2)
    return (
        LABEL_LOSS_WEIGHT * calculate_word_loss(label_logits, "labels")
        + MARK_LOSS_WEIGHT * calculate_word_loss(mark_logits, "marks")
        + TITLE_LOSS_WEIGHT * calculate_title_loss(title_scores, [example["titles"] for example in batch])
    ) / len(batch)


def prune_weights(tagger: Tagger, progress: float) -> None:
    """Zeroes the smallest LSTM weights. Their share reaches SPARSITY when `progress` reaches PRUNING_END_PROGRESS."""
    sparsity = SPARSITY * (1 - max(0, 1 - progress / PRUNING_END_PROGRESS) ** 2)
    for name, weights in tagger.lstm.state_dict().items():
        if name.startswith("weight"):
            threshold = weights.abs().flatten().kthvalue(1 + int(sparsity * weights.numel())).values
            weights.masked_fill_(weights.abs() < threshold, 0)


def export_layer(weights: Tensor, biases: Tensor) -> list[dict[str, Any]]:
    return [
        {
            "inputIndexes": [index for index, weight in enumerate(row) if weight != 0],
            "weights": [round(weight, 3) for weight in row if weight != 0],
            "bias": round(bias, 3),
        }
        for row, bias in zip(weights.tolist(), biases.tolist())
    ]


def export_weights(tagger: Tagger, tokens: list[str]) -> dict[str, Any]:
    def export_gates(suffix: str) -> list[dict[str, Any]]:
        parameters = tagger.lstm.state_dict()
        weights = torch.cat([parameters[f"weight_ih_{suffix}"], parameters[f"weight_hh_{suffix}"]], dim=1)
        return export_layer(weights, parameters[f"bias_ih_{suffix}"] + parameters[f"bias_hh_{suffix}"])

    embeddings = tagger.embed_words(torch.arange(len(tokens)))
    embedding_scale = embeddings.abs().max().item() / 127
    embedding_bytes = bytes((embeddings / embedding_scale + 128).round().int().flatten().tolist())
    return {
        "tokens": " ".join(tokens),
        "embeddings": base64.b64encode(embedding_bytes).decode(),
        "embeddingScale": embedding_scale,
        "lstmLayers": [
            {"forward": export_gates(f"l{index}"), "backward": export_gates(f"l{index}_reverse")}
            for index in range(LAYER_COUNT)
        ],
        "outputLayer": export_layer(tagger.output.weight, tagger.output.bias),
    }


def train_tagger() -> None:
    header = json.loads(sys.stdin.readline())
    tagger = Tagger(torch.tensor(header["gloveVectors"]), header["frequentTokenCount"], header["featureCount"])
    optimizer = torch.optim.AdamW(tagger.parameters(), weight_decay=WEIGHT_DECAY)
    schedule = torch.optim.lr_scheduler.OneCycleLR(optimizer, LEARNING_RATE, header["batchCount"], pct_start=0.1)
    for batch_index, line in enumerate(sys.stdin):
        loss = calculate_loss(tagger, json.loads(line))
        optimizer.zero_grad()
        loss.backward()
        nn.utils.clip_grad_norm_(tagger.parameters(), max_norm=100)
        optimizer.step()
        schedule.step()
        prune_weights(tagger, batch_index / header["batchCount"])
        if batch_index % 500 == 0:
            print(f"Batch {batch_index} of {header['batchCount']}: loss {loss.item():.1f}", file=sys.stderr)
    json.dump(export_weights(tagger, header["tokens"]), sys.stdout, separators=(",", ":"))


if __name__ == "__main__":
    train_tagger()
