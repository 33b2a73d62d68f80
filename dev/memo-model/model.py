"""The memo model. apps/mobile/src/domain/summary/model/ evaluates the same layers on the phone."""

from typing import NamedTuple

import torch
from torch import Tensor, nn
from torch.nn import functional

from batches import ACCEPTED, PADDING, REFERENCE, REJECTED, Batch

# A multiple of 3, so that each embedding is a whole number of base64 groups.
EMBEDDING_SIZE = 96
HIDDEN_SIZE = 128
LAYER_COUNT = 2
VECTOR_SIZE = 128
DECODER_SIZE = 256
CANDIDATE_FORM_COUNT = 7
TITLE_STYLE_COUNT = 3
# Label logits, punctuation logits and the salience logit, which only guides the training.
TAG_SIZES = [3, 4, 1]
DOT_PRODUCT_SCALE = 0.3
MAX_SKIPPED_WORD_COUNT = 3
LOG_PROBABILITY_WEIGHT = 0.5
RATING_SCALE = 0.2
DROPOUT_RATE = 0.2
UNKNOWN_WORD_RATE = 0.08
MASKED_LOGIT = -1e4
LOSS_WEIGHTS = {"labels": 1.0, "marks": 0.7, "saliences": 1.0, "titles": 1.5, "ranking": 15.0}


def drop_channels(values: Tensor) -> Tensor:
    """Zeroes the same channels at every position of an example."""
    return values * functional.dropout(torch.ones_like(values[:, :1]), DROPOUT_RATE)


def shift_right(values: Tensor, distance: int) -> Tensor:
    return functional.pad(values, (distance, 0))[..., :-distance]


class Embedding(nn.Module):
    """A projected GloVe vector, plus a learned vector for a frequent token."""

    def __init__(self, glove_vectors: Tensor, frequent_token_count: int) -> None:
        super().__init__()
        self.glove_vectors = (glove_vectors - glove_vectors.mean(0)) / glove_vectors.std()
        self.projection = nn.Linear(glove_vectors.shape[1], EMBEDDING_SIZE)
        self.frequent_vectors = nn.Parameter(0.1 * torch.randn(frequent_token_count + 1, EMBEDDING_SIZE))

    def forward(self, vocabulary_indexes: Tensor) -> Tensor:
        indexes, positions = vocabulary_indexes.clamp(min=0).unique(return_inverse=True)
        frequent_vectors = self.frequent_vectors[indexes * (indexes < len(self.frequent_vectors))]
        return functional.embedding(positions, self.projection(self.glove_vectors[indexes]) + frequent_vectors)


class Encoding(NamedTuple):
    tags: Tensor
    word_vectors: Tensor
    candidate_vectors: Tensor


class Encoder(nn.Module):
    def __init__(self, embedding: Embedding, feature_count: int) -> None:
        super().__init__()
        self.embedding = embedding
        input_sizes = [EMBEDDING_SIZE + feature_count] + [2 * HIDDEN_SIZE] * (LAYER_COUNT - 1)
        self.lstms = nn.ModuleList(
            nn.LSTM(input_size, HIDDEN_SIZE, batch_first=True, bidirectional=True) for input_size in input_sizes
        )
        self.tag_layer = nn.Linear(2 * HIDDEN_SIZE, sum(TAG_SIZES))
        self.word_layer = nn.Linear(2 * HIDDEN_SIZE, VECTOR_SIZE)
        self.candidate_layer = nn.Linear(EMBEDDING_SIZE + CANDIDATE_FORM_COUNT, VECTOR_SIZE)

    def forward(self, batch: Batch) -> Encoding:
        known_indexes = batch.vocabulary_indexes * (torch.rand(batch.labels.shape) > UNKNOWN_WORD_RATE)
        inputs = torch.cat([drop_channels(self.embedding(known_indexes)), batch.features], dim=2)
        first_lstm, *other_lstms = self.lstms
        states = first_lstm(inputs * (batch.labels != PADDING).unsqueeze(2))[0]
        for lstm in other_lstms:
            states = states + lstm(drop_channels(states))[0]
        states = drop_channels(states)
        word_vectors = self.word_layer(states)

        forms = functional.one_hot(batch.candidates.form_indexes.clamp(min=0), CANDIDATE_FORM_COUNT)
        term_vectors = self.candidate_layer(torch.cat([self.embedding(batch.candidates.vocabulary_indexes), forms], 2))
        # A generic candidate's word index is -1, which selects the appended zero vector.
        source_vectors = functional.pad(word_vectors, (0, 0, 0, 1))[
            torch.arange(len(states)).unsqueeze(1), batch.candidates.word_indexes
        ]
        return Encoding(self.tag_layer(states), word_vectors, term_vectors + source_vectors)


class Decoder(nn.Module):
    """Points at one candidate per step. The second dimension of its tensors is the example's title."""

    def __init__(self) -> None:
        super().__init__()
        self.style_vectors = nn.Parameter(0.5 * torch.randn(TITLE_STYLE_COUNT, VECTOR_SIZE))
        self.lstm = nn.LSTMCell(2 * VECTOR_SIZE, DECODER_SIZE)
        self.attention_layer = nn.Linear(DECODER_SIZE, VECTOR_SIZE)
        self.hidden_layer = nn.Linear(DECODER_SIZE + VECTOR_SIZE, DECODER_SIZE)
        self.query_layer = nn.Linear(DECODER_SIZE, VECTOR_SIZE)
        self.bonus_layer = nn.Linear(DECODER_SIZE, 3)
        self.rating_layer = nn.Linear(DECODER_SIZE, 1)

    def forward(self, batch: Batch, encoding: Encoding) -> tuple[Tensor, Tensor]:
        """Returns the log-probability and the rating of each of `batch.titles`."""
        _, word_vectors, candidate_vectors = encoding
        word_mask = MASKED_LOGIT * (batch.labels == PADDING).unsqueeze(1)
        term_ids = batch.candidates.term_ids.unsqueeze(1).expand(-1, batch.titles.kinds.shape[1], -1)
        word_indexes = batch.candidates.word_indexes.unsqueeze(1).expand_as(term_ids)
        is_copied, word_indexes = word_indexes >= 0, word_indexes.clamp(min=0)

        previous_vectors = self.style_vectors[batch.titles.style_indexes]
        contexts = (word_vectors + word_mask.mT).amax(1, keepdim=True).expand_as(previous_vectors)
        word_weights = torch.zeros(*term_ids.shape[:2], word_vectors.shape[1])
        is_used = torch.zeros_like(term_ids, dtype=torch.bool)
        lstm_state = None
        log_probabilities = ratings = torch.zeros(batch.titles.kinds.shape)
        for expected_term_ids in batch.titles.term_ids.unbind(2):
            lstm_state = self.lstm(torch.cat([previous_vectors, contexts], 2).flatten(0, 1), lstm_state)
            states = lstm_state[0].view(len(word_vectors), -1, DECODER_SIZE)
            attention_logits = DOT_PRODUCT_SCALE * self.attention_layer(states) @ word_vectors.mT + word_mask
            contexts = attention_logits.softmax(2) @ word_vectors
            hidden = self.hidden_layer(functional.dropout(torch.cat([states, contexts], 2), DROPOUT_RATE)).tanh()

            next_bonus, skip_bonus, repeat_bonus = self.bonus_layer(hidden).split(1, dim=2)
            skip_weights = sum(shift_right(word_weights, 2 + index) for index in range(MAX_SKIPPED_WORD_COUNT))
            word_bonuses = next_bonus * shift_right(word_weights, 1) + skip_bonus * skip_weights
            logits = (
                DOT_PRODUCT_SCALE * self.query_layer(hidden) @ candidate_vectors.mT
                + word_bonuses.gather(2, word_indexes) * is_copied
                + repeat_bonus * is_used
            ).masked_fill(term_ids == PADDING, MASKED_LOGIT)

            is_expected = term_ids == expected_term_ids.unsqueeze(2)
            expected_logits = logits.log_softmax(2).masked_fill(~is_expected, MASKED_LOGIT)
            is_within_title = expected_term_ids != PADDING
            log_probabilities = log_probabilities + expected_logits.logsumexp(2) * is_within_title
            ratings = ratings + RATING_SCALE * self.rating_layer(hidden).squeeze(2) * is_within_title
            candidate_weights = expected_logits.softmax(2)
            previous_vectors = candidate_weights @ candidate_vectors
            word_weights = torch.zeros_like(word_weights).scatter_add(2, word_indexes, candidate_weights * is_copied)
            is_used = is_used | is_expected
        return log_probabilities, ratings


def calculate_ranking_loss(scores: Tensor, kinds: Tensor) -> Tensor:
    """Logistic loss, averaged over each example's pairs of an accepted and a rejected title."""
    is_pair = (kinds == ACCEPTED).unsqueeze(2) & (kinds == REJECTED).unsqueeze(1)
    pair_losses = functional.softplus(scores.unsqueeze(1) - scores.unsqueeze(2)) * is_pair
    return (pair_losses.sum((1, 2)) / is_pair.sum((1, 2)).clamp(min=1)).sum()


class MemoModel(nn.Module):
    def __init__(self, embedding: Embedding, feature_count: int) -> None:
        super().__init__()
        self.encoder = Encoder(embedding, feature_count)
        self.decoder = Decoder()

    def forward(self, batch: Batch) -> Tensor:
        """Returns the loss, summed over the examples."""
        encoding = self.encoder(batch)
        label_logits, mark_logits, salience_logits = encoding.tags.split(TAG_SIZES, dim=2)
        log_probabilities, ratings = self.decoder(batch, encoding)
        has_salience = batch.saliences != PADDING
        losses = {
            "labels": functional.cross_entropy(label_logits.mT, batch.labels, ignore_index=PADDING, reduction="sum"),
            "marks": functional.cross_entropy(mark_logits.mT, batch.marks, ignore_index=PADDING, reduction="sum"),
            "saliences": functional.binary_cross_entropy_with_logits(
                salience_logits.squeeze(2)[has_salience], batch.saliences[has_salience], reduction="sum"
            ),
            "titles": -log_probabilities[batch.titles.kinds == REFERENCE].sum(),
            "ranking": calculate_ranking_loss(LOG_PROBABILITY_WEIGHT * log_probabilities + ratings, batch.titles.kinds),
        }
        return torch.stack([LOSS_WEIGHTS[name] * loss for name, loss in losses.items()]).sum()
